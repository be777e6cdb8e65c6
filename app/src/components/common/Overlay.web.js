import { Modal } from "react-native";

/** The browser's modal traps the focus, closes on Escape and stacks over the ones already open. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
