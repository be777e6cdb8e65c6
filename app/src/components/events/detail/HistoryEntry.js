import { fieldsOfPaths, formatInstant, omit, sameValue, valueAt } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../../assets/theme/themedStyles";
import useDirectory from "../../../hooks/store/useDirectory";
import { customDefAt } from "../../../hooks/events/useValueText";
import AppText from "../../common/AppText";
import Banner from "../../common/Banner";
import IconRow from "../../common/IconRow";

const UNSPOKEN = ["lat", "lng", "slip", "seriesId", "sourceEventId"];
const ICONS = {
  updated: "create-outline",
  signed: "lock-closed-outline",
  reopened: "lock-open-outline",
  approved: "checkmark",
  rejected: "close",
};

export default function HistoryEntry({ entry, event, textOf, onRestore }) {
  const { t } = useTranslation("events");
  const styles = useStyles();
  const directory = useDirectory();
  const labelAt = (path) => customDefAt(path, event, directory)?.label ?? t(`fields.${path}`, path);
  const shown = (path, value) => textOf(path, value) || t("history.empty");
  const lost = Object.entries(omit(entry.lost ?? {}, UNSPOKEN));
  const differs = lost.some(([path, value]) => !sameValue(valueAt(event, path), value));
  const restore = {
    label: t("history.restore"),
    icon: "arrow-undo",
    onPress: () => onRestore(fieldsOfPaths(entry.lost)),
  };
  return (
    <View style={styles.entry}>
      <IconRow
        icon={ICONS[entry.action] ?? ICONS.updated}
        tone="neutral"
        label={t([`history.${entry.action}`, "history.updated"], {
          name: textOf("createdBy", entry.userId) || t("someone"),
        })}
        detail={formatInstant(entry.at, directory.zone)}
      />
      <View style={styles.lines}>
        {Object.entries(omit(entry.changes, UNSPOKEN)).map(([path, { from, to }]) => (
          <AppText key={path} tone="secondary" selectable>
            {t("history.change", { label: labelAt(path), from: shown(path, from), to: shown(path, to) })}
          </AppText>
        ))}
        {lost.length > 0 ? (
          <Banner
            tone="warning"
            title={t("history.lost")}
            text={lost
              .map(([path, value]) => t("withValue", { label: labelAt(path), value: shown(path, value) }))
              .join("\n")}
            actions={[onRestore && differs && restore]}
          />
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  entry: { borderBottomWidth: 1, borderBottomColor: colors.border },
  lines: { gap: space.xs, paddingHorizontal: space.card, paddingBottom: space.md },
}));
