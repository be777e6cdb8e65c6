import { useImperativeHandle, useRef } from "react";
import paper from "../../assets/theme/paper";

const PIXELS_PER_POINT = 2;
const PEN_POINTS = 2.5;

export default function SignaturePad({ ref, label, onDraw }) {
  const canvas = useRef(null);
  const hasInk = useRef(false);
  const last = useRef(null);

  // Sizing a canvas erases it, so it is sized at the first stroke and only scaled if the page then changes.
  function startSheet() {
    const sheet = canvas.current;
    sheet.width = sheet.clientWidth * PIXELS_PER_POINT;
    sheet.height = sheet.clientHeight * PIXELS_PER_POINT;
    const pen = Object.assign(sheet.getContext("2d"), {
      fillStyle: paper.sheet,
      strokeStyle: paper.ink,
      lineWidth: PEN_POINTS * PIXELS_PER_POINT,
      lineCap: "round",
    });
    pen.fillRect(0, 0, sheet.width, sheet.height);
    hasInk.current = false;
  }

  useImperativeHandle(ref, () => ({
    clear: startSheet,
    read: async () => (hasInk.current ? canvas.current.toDataURL("image/png") : null),
  }));

  function pointOf({ nativeEvent: { offsetX, offsetY } }) {
    const { width, height, clientWidth, clientHeight } = canvas.current;
    return [(offsetX * width) / clientWidth, (offsetY * height) / clientHeight];
  }

  function press(event) {
    if (!hasInk.current) startSheet();
    canvas.current.setPointerCapture(event.pointerId);
    last.current = pointOf(event);
  }

  function move(event) {
    if (!last.current || !event.isPrimary) return;
    const pen = canvas.current.getContext("2d");
    pen.beginPath();
    pen.moveTo(...last.current);
    last.current = pointOf(event);
    pen.lineTo(...last.current);
    pen.stroke();
    if (!hasInk.current) onDraw();
    hasInk.current = true;
  }

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      style={FILL}
      onPointerDown={press}
      onPointerMove={move}
      onLostPointerCapture={() => (last.current = null)}
    />
  );
}

const FILL = {
  position: "absolute",
  width: "100%",
  height: "100%",
  touchAction: "none",
  cursor: "crosshair",
};
