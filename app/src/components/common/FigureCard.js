import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";

/** One figure. Put several in a wrapping row: they share its width. */
export default function FigureCard({ label, value, detail, icon, tone, onPress, style }) {
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <View style={styles.heading}>
        {icon ? <Icon name={icon} size={15} tone={tone ?? "accent"} /> : null}
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="hero" tone={tone}>
        {value}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 4 },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flex: 1 },
});
