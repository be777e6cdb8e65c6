import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { size } from "../../assets/theme/metrics";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import IconButton from "./IconButton";
import { useScreenEdges } from "./ScreenEdges";

/** `back` is true to leave the screen, or a function. `actions` are the props of icon buttons. */
export default function Header({ title, subtitle, back, left, actions = [], right }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const edges = useScreenEdges();
  const navigation = useContext(NavigationContext);
  const buttons = actions.filter(Boolean);
  // Sides that start from the same width keep the title centred.
  const side = { minWidth: size.touch * Math.min(2, Math.max(buttons.length, back ? 1 : 0)) };
  const goBack = typeof back === "function" ? back : () => navigation.goBack();
  return (
    <View
      style={[styles.header, { paddingTop: edges.top, paddingLeft: edges.left, paddingRight: edges.right }]}
    >
      <View style={styles.row}>
        <View style={styles.slot}>
          <View style={[styles.controls, side]}>
            {back ? <IconButton icon="chevron-back" size={24} label={t("back")} onPress={goBack} /> : null}
            {left}
          </View>
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="header" tone="accent" align="center" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" align="center" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.slot}>
          <View style={[styles.controls, side, styles.end]}>
            {right}
            {buttons.map((action) => (
              <IconButton key={action.label} {...action} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  slot: { flexGrow: 1, flexShrink: 0 },
  controls: { flexDirection: "row", alignItems: "center" },
  end: { justifyContent: "flex-end" },
  titles: { flexShrink: 1, paddingHorizontal: space.xs },
}));
