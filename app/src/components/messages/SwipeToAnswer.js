import { useState } from "react";
import { Animated, PanResponder, StyleSheet, View } from "react-native";
import haptics from "../../libs/haptics";
import Icon from "../common/Icon";

const FAR_ENOUGH = 56;

export default function SwipeToAnswer({ disabled, onAnswer, children }) {
  const [shift] = useState(() => new Animated.Value(0));
  const [{ panHandlers }] = useState(() => {
    const settle = () =>
      Animated.spring(shift, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, { dx, dy }) => dx > 12 && dx > 2 * Math.abs(dy),
      onPanResponderMove: (event, { dx }) => shift.setValue(Math.max(0, Math.min(dx, FAR_ENOUGH * 1.3))),
      onPanResponderTerminate: settle,
      onPanResponderRelease(event, { dx }) {
        settle();
        if (dx < FAR_ENOUGH) return;
        haptics.impact();
        onAnswer();
      },
    });
  });
  if (disabled) return children;
  const opacity = shift.interpolate({ inputRange: [0, FAR_ENOUGH], outputRange: [0, 1] });
  return (
    <View {...panHandlers} style={styles.track}>
      <Animated.View style={[styles.hint, { opacity }]}>
        <Icon name="arrow-undo" tone="accent" />
      </Animated.View>
      <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: "center", touchAction: "pan-y" },
  hint: { position: "absolute", left: 8 },
});
