import { addDays, dayOf, formatDay, isDirect, isOutsider } from "@fieldplan/domain";

/** How people, conversations and days are worded for one reader. `users` maps ids to records. */
export function wordingFor({ t, user, users, zone }) {
  const nameOf = (id) => (id === user.id ? t("you") : (users.get(id)?.displayName ?? t("someone")));
  const namesOf = (ids) => ids.map(nameOf).join(", ");
  const othersIn = ({ memberIds }) => memberIds.filter((id) => id !== user.id);
  const textOf = ({ body, link }) => body || t(`work.preview.${link.entity}`);

  return {
    nameOf,
    namesOf,
    textOf,
    titleOf: (conversation) =>
      (!isDirect(conversation) && conversation.title) || namesOf(othersIn(conversation)) || t("onlyYou"),
    outsidersIn: (conversation) =>
      othersIn(conversation)
        .map((id) => users.get(id))
        .filter(isOutsider),
    outsiderMark: (person) =>
      isOutsider(person) ? { text: t(`outsider.${person.role}`), tone: "warning" } : undefined,
    previewOf(message, conversation) {
      const isObvious = isDirect(conversation) && message.senderId !== user.id;
      return isObvious
        ? textOf(message)
        : t("said", { name: nameOf(message.senderId), text: textOf(message) });
    },
    dayName(day) {
      const today = dayOf(Date.now(), zone);
      if (day === today) return t("today");
      if (day === addDays(today, -1)) return t("yesterday");
      return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day) : formatDay(day, t("calendar.dayFormat"));
    },
  };
}

export const personOptions = (people, { outsiderMark }) =>
  people
    .map((person) => ({ id: person.id, label: person.displayName, chip: outsiderMark(person) }))
    .sort((a, b) => a.label.localeCompare(b.label));
