import { formatInstant } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Button from "../../components/common/Button";
import Hero from "../../components/common/Hero";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import RefusedItem from "../../components/sync/RefusedItem";
import StorageFullBanner from "../../components/sync/StorageFullBanner";
import WaitingList from "../../components/sync/WaitingList";
import useSyncNow from "../../hooks/settings/useSyncNow";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useViewer from "../../hooks/store/useViewer";

function stateOf({ pending, refused, online }) {
  if (pending > 0) return "waiting";
  if (refused > 0) return "needsYou";
  return online === false ? "offline" : "upToDate";
}

export default function SyncStatusScreen() {
  const { t } = useTranslation("sync");
  const { zone } = useViewer();
  const status = useSelector((state) => state.sync);
  const { syncNow, busy } = useSyncNow();
  const { data: refusals = [] } = useLiveQuery(["refusal"], (replica) => replica.refusals());
  const { lastSyncedAt, pending } = status;

  return (
    <Screen title={t("title")} back>
      <Hero
        title={t(`state.${stateOf(status)}`, { count: pending })}
        subtitle={
          lastSyncedAt ? t("state.last", { when: formatInstant(lastSyncedAt, zone) }) : t("state.never")
        }
      >
        <Button variant="onHero" icon="sync-outline" label={t("state.now")} busy={busy} onPress={syncNow} />
      </Hero>
      <StorageFullBanner />
      {refusals.length > 0 && (
        <Section title={t("refused.title")}>
          {refusals.map((item) => (
            <RefusedItem key={item.id} item={item} />
          ))}
        </Section>
      )}
      <Section title={t("waiting.title")}>
        <WaitingList />
      </Section>
    </Screen>
  );
}
