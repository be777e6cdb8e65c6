import useConversations from "./useConversations";

export default function useUnreadTotal() {
  return useConversations()?.reduce((total, { unread }) => total + unread, 0) ?? 0;
}
