import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `options` are `{ id, label, count }`, and `value` is an id. They scroll sideways when they don't fit. */
export default function PillTabs({ label, options, value, onChange, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
    >
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map(({ id, label: name, count }) => {
          const selected = id === value;
          const tone = selected ? "onAccent" : "secondary";
          return (
            <Touchable
              key={id}
              role="tab"
              label={count ? t("withCount", { label: name, count }) : name}
              aria-selected={selected}
              onPress={() => onChange(id)}
              style={styles.target}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <AppText variant="label" tone={tone}>
                  {name}
                </AppText>
                {count ? (
                  <AppText variant="caption" tone={tone}>
                    {count}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: "row", gap: space.sm },
  target: { minHeight: size.touch, justifyContent: "center", borderRadius: radius.pill, outlineOffset: -2 },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
