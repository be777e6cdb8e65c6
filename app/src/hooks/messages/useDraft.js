import { useCallback, useRef, useState } from "react";
import { newMessage } from "../../helpers/messages/newMessage";
import useReplica from "../store/useReplica";
import useChatSave from "./useChatSave";

export const DRAFT_PREFIX = "message/";
export const draftKeyOf = (conversationId) => `${DRAFT_PREFIX}${conversationId}/`;

const BLANK = { body: "", replyToId: null };

/** What is being written in a conversation. It starts from `stored`, and is stored at each change. */
export default function useDraft(conversationId, stored) {
  const replica = useReplica();
  const save = useChatSave();
  const draftKey = draftKeyOf(conversationId);
  const [draft, setDraft] = useState(stored ?? BLANK);
  // Two quick presses of Send both come before the next render.
  const latest = useRef(draft);

  const change = useCallback(
    (changes) => {
      const next = { ...latest.current, ...changes };
      latest.current = next;
      setDraft(next);
      replica.setDraft(draftKey, next.body.trim() || next.replyToId ? next : null).catch(console.warn);
    },
    [replica, draftKey],
  );

  async function send() {
    const { body, replyToId } = latest.current;
    if (!body.trim()) return;
    latest.current = BLANK;
    setDraft(BLANK);
    let isSaved = false;
    try {
      isSaved = await save([newMessage(replica, { conversationId, body: body.trim(), replyToId })], {
        draftKey,
      });
    } finally {
      if (!isSaved) change({ body: body + latest.current.body, replyToId });
    }
  }

  return { draft, change, send };
}
