import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const SPRING = { damping: 20, stiffness: 220, mass: 0.8, useNativeDriver: Platform.OS !== "web" };

/** A highlight that springs to one of `count` equal cells of its parent. */
export default function SlidingThumb({ index, count, vertical, style }) {
  const [position] = useState(() => new Animated.Value(index));
  const [cell, setCell] = useState(0);
  const still = useReducedMotion();

  useEffect(() => {
    if (still) position.setValue(index);
    else Animated.spring(position, { toValue: index, ...SPRING }).start();
  }, [index, position, still]);

  const offset = Animated.multiply(position, cell);
  const share = `${100 / count}%`;
  const place = vertical
    ? { width: "100%", height: share, transform: [{ translateY: offset }] }
    : { width: share, height: "100%", transform: [{ translateX: offset }] };
  // A hidden screen measures as zero, which must not send the thumb home.
  const measure = ({ nativeEvent: { layout } }) =>
    setCell((known) => (vertical ? layout.height : layout.width) || known);
  return (
    <Animated.View
      onLayout={measure}
      style={[styles.thumb, place, (index < 0 || (index > 0 && !cell)) && styles.hidden]}
    >
      <View style={[styles.fill, style]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  thumb: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
