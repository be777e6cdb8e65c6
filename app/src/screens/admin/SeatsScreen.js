import { formatInstant, groupBy } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { endDevice } from "../../api/admin";
import CardList from "../../components/admin/CardList";
import Avatar from "../../components/common/Avatar";
import Banner from "../../components/common/Banner";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import IconRow from "../../components/common/IconRow";
import Screen from "../../components/common/Screen";
import Spinner from "../../components/common/Spinner";
import { showToast } from "../../helpers/toast";
import useDevices from "../../hooks/admin/useDevices";
import useConfirm from "../../hooks/common/useConfirm";
import useDirectory from "../../hooks/store/useDirectory";
import useReplica from "../../hooks/store/useReplica";

export default function SeatsScreen() {
  const { t } = useTranslation("admin");
  const replica = useReplica();
  const confirm = useConfirm();
  const { users, company, zone } = useDirectory();
  const { devices, error, reload } = useDevices();
  const errorText = ({ code }) => t([`errors.${code}`, "account:errors.unexpected"]);
  const nameOf = (device) => device.deviceName || t("seats.unnamed");
  const lastSyncOf = (device) => t("seats.lastSynced", { when: formatInstant(device.lastSeenAt, zone) });

  async function end(action, name, held) {
    const agreed = await confirm({
      title: t(`seats.${action}Title`, { name }),
      message: [
        t(`seats.${action}Message`),
        ...held.map((device) => `${nameOf(device)}: ${lastSyncOf(device)}`),
      ].join("\n\n"),
      confirmLabel: t(`seats.${action}`),
      danger: action === "wipe",
    });
    if (!agreed) return;
    try {
      await Promise.all(held.map(({ id }) => endDevice(replica, id, { wipe: action === "wipe" })));
    } catch (failure) {
      showToast({ tone: "danger", text: errorText(failure) });
    }
    reload();
  }

  function renderHolder({ item: [userId, held] }) {
    const name = users.get(userId)?.displayName ?? "";
    return (
      <Card padded={false} role="group" aria-label={name}>
        <IconRow
          left={<Avatar name={name} />}
          label={name}
          right={
            <Button
              compact
              variant="secondary"
              label={t("seats.free")}
              onPress={() => end("free", name, held)}
            />
          }
        />
        {held.map((device) => (
          <IconRow
            key={device.id}
            divider
            icon="phone-portrait-outline"
            tone="neutral"
            label={nameOf(device)}
            detail={lastSyncOf(device)}
            right={
              <Button
                compact
                variant="ghost"
                label={t("seats.wipe")}
                onPress={() => end("wipe", nameOf(device), [device])}
              />
            }
          />
        ))}
      </Card>
    );
  }

  return (
    <Screen
      back
      title={t("seats.title")}
      scroll={false}
      actions={[{ icon: "refresh", label: t("seats.refresh"), onPress: reload }]}
    >
      <CardList
        data={[...groupBy(devices, ({ userId }) => userId)]}
        keyExtractor={([userId]) => userId}
        renderItem={renderHolder}
        ListHeaderComponent={
          <Banner
            title={t("seats.held", { used: company?.seatsUsed, total: company?.licenceSeats })}
            text={t("seats.explanation")}
          />
        }
        ListEmptyComponent={
          !error ? (
            <Spinner label={t("loading")} />
          ) : (
            <EmptyState
              icon="cloud-offline-outline"
              title={t("seats.failed")}
              text={errorText(error)}
              action={{ label: t("retry"), onPress: reload }}
            />
          )
        }
      />
    </Screen>
  );
}
