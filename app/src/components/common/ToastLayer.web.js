import { createPortal } from "react-dom";

// react-native-web puts its modals in the body, at 9999.
const ABOVE_MODALS = { position: "fixed", top: 0, left: 0, right: 0, zIndex: 10000 };

export default function ToastLayer({ children }) {
  return createPortal(<div style={ABOVE_MODALS}>{children}</div>, document.body);
}
