import { useMemo, useRef, useState } from "react";
import { Animated, Platform } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import haptics from "../../libs/haptics";

const HOLD_MS = 250;
const SLOP = 6;

// On a phone a short hold lifts the block, so that a swipe across it still scrolls the board.
function pan() {
  const gesture = Gesture.Pan().runOnJS(true).maxPointers(1);
  return Platform.OS === "web" ? gesture.minDistance(SLOP) : gesture.activateAfterLongPress(HOLD_MS);
}

/**
 * The gestures that `move` and `resize` a block, and the `offset` and `stretch` that draw them. `onDrag` and
 * `onDrop` get `{ mode, dx, dy, grabY }`; `onDrag(null)` ends it. Unless `onDrop` resolves to true, it springs back.
 */
export default function useBlockDrag({ enabled, onDrag, onDrop }) {
  const [offset] = useState(() => new Animated.ValueXY());
  const [stretch] = useState(() => new Animated.Value(0));
  const latest = useRef();
  latest.current = { onDrag, onDrop };
  // A browser sends a click when a drag ends.
  const wasDragged = useRef(false);

  const gestures = useMemo(() => {
    const settle = (saved) => {
      latest.current.onDrag(null);
      stretch.setValue(0);
      if (saved) offset.setValue({ x: 0, y: 0 });
      else Animated.spring(offset, { toValue: { x: 0, y: 0 }, useNativeDriver: false }).start();
    };
    const gestureFor = (mode) => {
      let grab;
      const dragOf = ({ absoluteX, absoluteY }) => ({
        mode,
        dx: absoluteX - grab.absoluteX,
        dy: absoluteY - grab.absoluteY,
        grabY: grab.y,
      });
      return pan()
        .enabled(enabled)
        .onBegin((touch) => {
          grab = touch;
          wasDragged.current = false;
        })
        .onStart(() => {
          wasDragged.current = true;
          haptics.selection();
        })
        .onUpdate((touch) => {
          const drag = dragOf(touch);
          if (mode === "move") offset.setValue({ x: drag.dx, y: drag.dy });
          else stretch.setValue(drag.dx);
          latest.current.onDrag(drag);
        })
        .onEnd(async (touch, completed) => {
          let saved = false;
          try {
            saved = completed && (await latest.current.onDrop(dragOf(touch)));
          } finally {
            settle(saved);
            setTimeout(() => (wasDragged.current = false));
          }
        });
    };
    return { move: gestureFor("move"), resize: gestureFor("resize") };
  }, [enabled, offset, stretch]);

  return { ...gestures, offset, stretch, wasDragged };
}
