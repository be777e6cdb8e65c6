import { formatInstant, labelOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useViewer from "../../hooks/store/useViewer";
import Card from "../common/Card";
import Chip from "../common/Chip";
import EmptyState from "../common/EmptyState";
import IconRow from "../common/IconRow";
import WaitingPictures from "../fieldwork/WaitingPictures";

const SHOWN = 50;

const kindOf = ({ op, baseVersion }) => (op === "delete" ? "delete" : baseVersion === 0 ? "create" : "edit");

export default function WaitingList() {
  const { t } = useTranslation("sync");
  const { zone } = useViewer();
  const { data: queued } = useLiveQuery(["outbox"], (replica) => replica.queued());
  if (!queued) return null;
  if (queued.length === 0)
    return (
      <WaitingPictures>
        <EmptyState
          compact
          icon="cloud-done-outline"
          title={t("waiting.empty")}
          text={t("waiting.emptyHint")}
        />
      </WaitingPictures>
    );

  return (
    <>
      <Card padded={false}>
        {queued.slice(0, SHOWN).map(({ seq, change, seen }, index) => (
          <IconRow
            key={seq}
            icon="time-outline"
            divider={index > 0}
            label={labelOf(seen) || t(`entity.${change.entity}`)}
            detail={formatInstant(change.createdAt, zone)}
            right={<Chip label={t(`waiting.${kindOf(change)}`)} />}
          />
        ))}
        {queued.length > SHOWN && (
          <IconRow
            divider
            icon="ellipsis-horizontal"
            label={t("waiting.more", { count: queued.length - SHOWN })}
          />
        )}
      </Card>
      <WaitingPictures />
    </>
  );
}
