import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useEventSummary from "../../hooks/schedule/useEventSummary";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import NavigateButton from "../fieldwork/NavigateButton";

/** One event of the orange card, under its `heading`: "Now" or "Next event". */
export default function UpNextRow({ heading, event, compact }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const navigation = useNavigation();
  const { shown, title, when, label } = useEventSummary(event);
  return (
    <View style={styles.row}>
      <Touchable
        label={t("withValue", { label: heading, value: label })}
        onPress={() => navigation.navigate("EventDetail", { id: event.id })}
        style={styles.texts}
      >
        <AppText variant="label" tone="onHero" numberOfLines={1}>
          {t("headingAndTime", { heading, when })}
        </AppText>
        <AppText variant={compact ? "title" : "header"} tone="onHero" numberOfLines={compact ? 1 : 2}>
          {title}
        </AppText>
        {shown.address && !compact ? (
          <AppText tone="onHero" numberOfLines={1}>
            {shown.address}
          </AppText>
        ) : null}
      </Touchable>
      <NavigateButton event={shown} variant="onHero" compact pill />
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  texts: { flex: 1, minHeight: size.touch, justifyContent: "center", gap: 2 },
}));
