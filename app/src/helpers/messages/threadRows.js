import { dayOf, toMs } from "@fieldplan/domain";

const PAUSE_MS = 5 * 60_000;

/** A message sits where it reached the server, which may be long after it was written. */
export const arrivedLate = ({ sentAt, createdAt }) => toMs(createdAt) - toMs(sentAt) > PAUSE_MS;

const follows = (message, older) =>
  older?.senderId === message.senderId && toMs(message.createdAt) - toMs(older.createdAt) < PAUSE_MS;

/** What each of `messages`, newest first, shows around its bubble. */
export function threadRows(messages, { userId, zone, marks, unread }) {
  const isUnread = ({ senderId, number }) =>
    senderId !== userId && number > unread.after && number <= unread.upTo;
  const firstUnread = messages.findLast(isUnread);
  const lastOwn = messages.find(({ senderId, number }) => senderId === userId && number !== null);
  const days = messages.map(({ createdAt }) => dayOf(createdAt, zone));

  return messages.map((message, index) => {
    const isOwn = message.senderId === userId;
    const day = days[index] === days[index + 1] ? null : days[index];
    const startsUnread = message === firstUnread;
    return {
      message,
      isOwn,
      day,
      startsUnread,
      startsRun: Boolean(day) || startsUnread || !follows(message, messages[index + 1]),
      namesReaders: message === lastOwn,
      readerIds:
        isOwn && message.number !== null
          ? marks
              .filter((mark) => mark.userId !== userId && mark.upTo >= message.number)
              .map((mark) => mark.userId)
          : [],
    };
  });
}
