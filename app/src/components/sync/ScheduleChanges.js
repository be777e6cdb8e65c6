import { formatSpan } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import Button from "../common/Button";
import Card from "../common/Card";
import Chip from "../common/Chip";
import IconRow from "../common/IconRow";
import Sheet from "../common/Sheet";

const TONES = { added: "success", moved: "warning", removed: "danger" };
const NAMED_IN_BANNER = 1;

/** The jobs that someone else added to, moved in or took from the user's coming days, until dismissed. */
export default function ScheduleChanges({ notices }) {
  const { t } = useTranslation("sync");
  const replica = useReplica();
  const navigation = useNavigation();
  const { zone } = useViewer();
  const [isOpen, setOpen] = useState(false);

  function dismiss() {
    setOpen(false);
    replica.dismissNotices(notices.map(({ id }) => id));
  }

  function open(id) {
    setOpen(false);
    navigation.navigate("EventDetail", { id });
  }

  function renderItem({ item: { change, title, span, was, byId, entityId } }) {
    const name = replica.directory.users.get(byId)?.displayName;
    const lines = [
      formatSpan(span, zone),
      change === "moved" && t("changed.was", { when: formatSpan(was, zone) }),
      name && t("changed.by", { name }),
    ];
    return (
      <IconRow
        icon="calendar-outline"
        label={title}
        detail={lines.filter(Boolean).join("\n")}
        right={<Chip label={t(`changed.${change}`)} tone={TONES[change]} />}
        onPress={change === "removed" ? undefined : () => open(entityId)}
      />
    );
  }

  const summary = notices
    .slice(0, NAMED_IN_BANNER)
    .map(({ change, title }) => t("withValue", { label: t(`changed.${change}`), value: title }));
  if (notices.length > NAMED_IN_BANNER)
    summary.push(t("waiting.more", { count: notices.length - NAMED_IN_BANNER }));

  return (
    <>
      <Card padded={false}>
        <IconRow
          icon="swap-horizontal"
          tone="info"
          label={t("changed.title")}
          detail={summary.join(" · ")}
          onPress={() => setOpen(true)}
        />
      </Card>
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={t("changed.title")}
        list={{ data: notices, keyExtractor: ({ id }) => id, renderItem }}
        footer={<Button label={t("dismiss")} onPress={dismiss} />}
      />
    </>
  );
}
