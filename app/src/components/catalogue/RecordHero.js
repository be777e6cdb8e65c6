import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Chip from "../common/Chip";
import Hero from "../common/Hero";
import { STATUS_TONES } from "./kinds";

/** `actions` are the props of buttons. */
export default function RecordHero({ record, subtitle, actions }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const buttons = actions.filter(Boolean);
  return (
    <Hero
      eyebrow={record.reference}
      title={record.name}
      subtitle={subtitle}
      right={
        record.status ? (
          <Chip tone={STATUS_TONES[record.status]} label={t(`status.${record.status}`)} />
        ) : null
      }
    >
      {record.unsent ? (
        <AppText variant="caption" tone="onHero">
          {t("unsent")}
        </AppText>
      ) : null}
      {buttons.length > 0 ? (
        <View style={styles.actions}>
          {buttons.map((action) => (
            <Button key={action.label} compact pill variant="onHero" style={styles.action} {...action} />
          ))}
        </View>
      ) : null}
    </Hero>
  );
}

const useStyles = themedStyles(({ space }) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, maxWidth: 320 },
}));
