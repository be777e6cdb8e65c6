import { View } from "react-native";
import themedStyles from "../assets/theme/themedStyles";
import Logo from "../components/common/Logo";
import SlidingThumb from "../components/common/SlidingThumb";
import TabButton from "./TabButton";

/** A bar at the foot of a phone, and a rail at the side of a wide screen. */
export default function TabBar({ state, navigation, insets, tabs, isRail }) {
  const styles = useStyles();
  const select = (route, selected) => {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!selected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  };
  const clearance = isRail
    ? { paddingTop: insets.top, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, clearance]}>
      {isRail ? (
        <View style={styles.logo}>
          <Logo size={36} />
        </View>
      ) : null}
      <View role="tablist" style={isRail ? styles.column : styles.row}>
        <SlidingThumb
          index={state.index}
          count={state.routes.length}
          vertical={isRail}
          style={isRail ? styles.tile : styles.capsule}
        />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...tabs.find(({ name }) => name === route.name).tab}
            selected={index === state.index}
            onPress={() => select(route, index === state.index)}
            style={isRail ? styles.railButton : styles.barButton}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: "row", margin: 6 },
  barButton: { flex: 1, minHeight: 54, borderRadius: radius.pill },
  capsule: { borderRadius: radius.pill, backgroundColor: colors.accentSoft },
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  logo: { height: 56, alignItems: "center", justifyContent: "center" },
  column: { width: size.rail - 2 * space.sm, margin: space.sm, flexShrink: 1 },
  railButton: { height: 66, flexShrink: 1, borderRadius: radius.dialog },
  tile: { marginVertical: 2, borderRadius: radius.dialog, backgroundColor: colors.accentSoft },
}));
