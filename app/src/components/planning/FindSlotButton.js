import { isReserving, isStaff } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useViewer from "../../hooks/store/useViewer";
import Button from "../common/Button";
import FindSlotSheet from "./FindSlotSheet";

/** `onPick` gets the `start`, `end`, `allDay`, `assigneeIds` and `resourceIds` of the chosen slot. */
export default function FindSlotButton({ job, onPick }) {
  const { t } = useTranslation("planning");
  const { user } = useViewer();
  const [open, setOpen] = useState(false);
  if (!isStaff(user) || !isReserving(job)) return null;
  return (
    <>
      <Button variant="secondary" icon="search" label={t("slot.title")} onPress={() => setOpen(true)} />
      {open ? <FindSlotSheet job={job} onPick={onPick} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
