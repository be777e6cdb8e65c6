import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import SignatureCanvas from "react-native-signature-canvas";
import paper from "../../assets/theme/paper";

// A constant, because the pad erases its drawing whenever a style changes.
const BARE_PAD = `html, body, .m-signature-pad { height: 100%; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad--body { border: 0; } .m-signature-pad--footer { display: none; }`;

/** `ref` gives `clear()`, and `read()`: a PNG as a data URL, or null for an empty pad. */
export default function SignaturePad({ ref, onDraw }) {
  const canvas = useRef(null);
  const answer = useRef(null);
  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: () =>
      new Promise((resolve) => {
        answer.current = resolve;
        canvas.current.readSignature();
      }),
  }));
  return (
    <SignatureCanvas
      ref={canvas}
      imageType="image/png"
      backgroundColor={paper.sheet}
      penColor={paper.ink}
      webStyle={BARE_PAD}
      style={styles.pad}
      onBegin={onDraw}
      onOK={(dataUrl) => answer.current?.(dataUrl)}
      onEmpty={() => answer.current?.(null)}
      onError={() => answer.current?.(null)}
    />
  );
}

const styles = StyleSheet.create({ pad: { flex: 1 } });
