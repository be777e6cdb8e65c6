import {
  asSigned,
  dayOf,
  formatSpan,
  isCancelled,
  isRequest,
  isSigned,
  lastDayOf,
  timeOf,
} from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";

const MARKS = {
  refused: { tone: "danger", icon: "alert-circle" },
  unconfirmed: { tone: "warning", icon: "time-outline" },
  unsent: { tone: "neutral", icon: "cloud-upload-outline" },
  requested: { tone: "warning" },
  in_progress: { tone: "accent", icon: "play" },
  done: { tone: "success", icon: "checkmark" },
  cancelled: { tone: "neutral", icon: "close" },
  pending: { tone: "warning" },
  approved: { tone: "success" },
  rejected: { tone: "danger" },
  signed: { tone: "success", icon: "create-outline" },
};

function syncMark(event, isRefused) {
  if (isRefused) return "refused";
  if (event.unconfirmed) return "unconfirmed";
  return event.unsent ? "unsent" : null;
}

/** The words for an event, shared by its card and its block on the grid. `shown` is the event as signed. */
export default function useEventSummary(event, { showDay } = {}) {
  const { t } = useTranslation("schedule");
  const { zone } = useViewer();
  const { directory } = useReplica();
  const isRefused = useSelector((state) => state.sync.refusedIds?.includes(event.id) ?? false);
  const shown = asSigned(event);

  const kind = event.away ? t("card.away") : t(`card.types.${event.type}`);
  const title = shown.title || kind;
  const clock = shown.allDay ? t("allDay") : `${timeOf(shown.start, zone)}–${timeOf(shown.end, zone)}`;
  const needsDay = showDay || dayOf(shown.start, zone) !== lastDayOf(shown, zone);
  const when = needsDay ? formatSpan(shown, zone) : clock;
  const marks = [
    syncMark(event, isRefused),
    isRequest(event, directory) && "requested",
    event.status,
    !isCancelled(event) && event.leaveStatus,
    isSigned(event) && "signed",
  ]
    .filter((id) => MARKS[id])
    .map((id) => ({ id, label: t(`card.marks.${id}`), ...MARKS[id] }));

  const label = [title, when, ...marks.map((mark) => mark.label)].join(", ");
  return { shown, kind, title, when, marks, label };
}
