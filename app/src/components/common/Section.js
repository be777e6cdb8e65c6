import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Button from "./Button";

/** `action` is `{ label, icon, onPress }`. */
export default function Section({ title, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </AppText>
        {action ? <Button variant="ghost" compact style={styles.action} {...action} /> : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, marginTop: space.xs },
  heading: { flexDirection: "row", alignItems: "center", paddingHorizontal: 2 },
  title: { flex: 1 },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
}));
