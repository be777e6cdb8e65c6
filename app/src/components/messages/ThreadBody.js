import { isDirect } from "@fieldplan/domain";
import { useMemo, useRef, useState } from "react";
import { threadRows } from "../../helpers/messages/threadRows";
import useDraft from "../../hooks/messages/useDraft";
import useReading from "../../hooks/messages/useReading";
import useThreadWindow from "../../hooks/messages/useThreadWindow";
import useViewer from "../../hooks/store/useViewer";
import Composer from "./Composer";
import MessageMenu from "./MessageMenu";
import MessageScroller from "./MessageScroller";

/** With more unread messages than fit on a phone, the thread opens at the first of them. */
const FEW_UNREAD = 5;

export default function ThreadBody({ conversation, marks, opening }) {
  const { user, zone } = useViewer();
  const input = useRef(null);
  const scroller = useRef(null);
  const [menuRow, setMenuRow] = useState(null);
  const { draft, change, send } = useDraft(conversation.id, opening.draft);
  const readUpTo = marks.find(({ userId }) => userId === user.id)?.upTo ?? 0;
  // The "new messages" line stays where it was on opening, although the read mark moves on.
  const [unread] = useState({ after: readUpTo, upTo: conversation.lastNumber });
  const firstUnread = unread.upTo - unread.after > FEW_UNREAD ? { number: unread.after + 1 } : null;
  const { shown, jumpTo, loadOlder } = useThreadWindow(conversation, opening.hit ?? firstUnread);
  const shownUpTo = shown?.messages.find(({ number }) => number !== null)?.number ?? 0;
  useReading(conversation.id, { readUpTo, shownUpTo });

  const rows = useMemo(
    () => threadRows(shown?.messages ?? [], { userId: user.id, zone, marks, unread }),
    [shown, user.id, zone, marks, unread],
  );
  const actions = useMemo(
    () => ({
      jumpTo,
      openMenu: setMenuRow,
      reply({ id }) {
        change({ replyToId: id });
        input.current?.focus();
      },
    }),
    [jumpTo, change],
  );
  const toNewest = () =>
    shown?.before ? jumpTo(null) : scroller.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <>
      <MessageScroller
        key={shown?.visit}
        listRef={scroller}
        shown={shown}
        rows={rows}
        isGroup={!isDirect(conversation)}
        actions={actions}
        onOlder={loadOlder}
        onNewest={toNewest}
      />
      <Composer inputRef={input} draft={draft} onChange={change} onSend={() => send().then(toNewest)} />
      {menuRow ? (
        <MessageMenu row={menuRow} onReply={actions.reply} onClose={() => setMenuRow(null)} />
      ) : null}
    </>
  );
}
