import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useLayout from "../../hooks/common/useLayout";

/** On a phone only `list` shows, and the caller opens the detail as a screen of its own. */
export default function SplitView({ list, detail, placeholder }) {
  const { isWide } = useLayout();
  const styles = useStyles();
  return (
    <View style={styles.split}>
      <View style={isWide ? styles.list : styles.fill}>{list}</View>
      {isWide ? <View style={styles.fill}>{detail || placeholder}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  split: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  list: { width: size.listPane, maxWidth: "44%", borderRightWidth: 1, borderRightColor: colors.border },
  fill: { flex: 1 },
}));
