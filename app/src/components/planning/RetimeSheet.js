import {
  addMinutes,
  dayOf,
  daysBetween,
  formatSpan,
  instantAt,
  minutesIn,
  movedByDays,
  timeOf,
} from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useChangeJob from "../../hooks/planning/useChangeJob";
import useViewer from "../../hooks/store/useViewer";
import Button from "../common/Button";
import DateField from "../common/DateField";
import NumberField from "../common/NumberField";
import Sheet from "../common/Sheet";
import TimeField from "../common/TimeField";

const MOST_MINUTES = 366 * 24 * 60;

/** Moves or resizes a job without dragging. */
export default function RetimeSheet({ job, onClose }) {
  const { t } = useTranslation("planning");
  const { zone } = useViewer();
  const change = useChangeJob();
  const [day, setDay] = useState(dayOf(job.start, zone));
  const [time, setTime] = useState(timeOf(job.start, zone));
  const [minutes, setMinutes] = useState(minutesIn(job));
  const hasLength = minutes >= 1 && minutes <= MOST_MINUTES;

  const save = async () => {
    const start = instantAt(day, time, zone);
    const span = job.allDay
      ? movedByDays(job, daysBetween(dayOf(job.start, zone), day), zone)
      : { start, end: addMinutes(start, Math.round(minutes)) };
    const isSame = span.start === job.start && span.end === job.end;
    if (isSame || (await change(job, span, formatSpan(span, zone)))) onClose();
  };
  return (
    <Sheet
      title={job.title}
      onClose={onClose}
      footer={<Button label={t("save")} disabled={!time || !hasLength} onPress={save} />}
    >
      <DateField label={t("board.date")} value={day} onChange={setDay} />
      {job.allDay ? null : (
        <>
          <TimeField
            label={t("board.start")}
            value={time}
            onChange={setTime}
            error={time ? undefined : t("required")}
          />
          <NumberField
            label={t("slot.minutes")}
            value={minutes}
            onChange={setMinutes}
            error={hasLength ? undefined : t("board.badLength", { most: MOST_MINUTES })}
          />
        </>
      )}
    </Sheet>
  );
}
