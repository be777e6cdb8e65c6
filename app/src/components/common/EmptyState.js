import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Button from "./Button";

/** `action` is the props of a button. */
export default function EmptyState({ icon = "file-tray-outline", title, text, action, compact, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.empty, compact && styles.compact, style]}>
      <Avatar icon={icon} tone="accent" size={compact ? 44 : 64} style={styles.icon} />
      {title ? (
        <AppText variant="title" align="center">
          {title}
        </AppText>
      ) : null}
      {text ? (
        <AppText tone="muted" align="center" style={styles.text}>
          {text}
        </AppText>
      ) : null}
      {action ? <Button compact style={styles.action} {...action} /> : null}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: 40,
  },
  compact: { flexGrow: 0, paddingVertical: space.gutter },
  icon: { marginBottom: space.sm },
  text: { maxWidth: 320 },
  action: { marginTop: space.md, paddingHorizontal: space.lg },
}));
