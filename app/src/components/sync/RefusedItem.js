import { labelOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { problemText } from "../../helpers/problems";
import useRefusalActions from "../../hooks/sync/useRefusalActions";
import useTypedValues from "../../hooks/sync/useTypedValues";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import Button from "../common/Button";
import Card from "../common/Card";
import PhotoStrip from "../fieldwork/PhotoStrip";
import WayOut from "../planning/WayOut";

/** One item of "Couldn't sync": why, what was typed, and the ways out. */
export default function RefusedItem({ item }) {
  const { t } = useTranslation("sync");
  const styles = useStyles();
  const lines = useTypedValues(item);
  const { actions, obstacle, retryWith } = useRefusalActions(item);

  return (
    <Card stripe="danger">
      <View style={styles.body}>
        <AppText variant="title" numberOfLines={2}>
          {labelOf(item.record) || t(`entity.${item.entity}`)}
        </AppText>
        <AppText tone="danger">{problemText(item.problem)}</AppText>
        {item.isDelete && <AppText tone="secondary">{t("refused.deletion")}</AppText>}
        {lines.map(({ label, text }) => (
          <View key={`${label}/${text}`}>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText selectable>{text}</AppText>
          </View>
        ))}
        {item.entity === "event" && <PhotoStrip eventIds={[item.entityId]} emptyText={null} />}
        {obstacle && <Banner tone="warning" text={problemText(obstacle)} />}
        {retryWith ? (
          <WayOut job={item.record} problems={[obstacle ?? item.problem]} onFix={retryWith} />
        ) : null}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} compact {...action} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  body: { gap: space.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.xs },
}));
