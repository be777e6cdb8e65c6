import { useEffect, useId, useSyncExternalStore } from "react";
import { Modal } from "react-native";

const openIds = [];
const watchers = new Set();
const topmost = () => openIds.at(-1);
const announce = () => watchers.forEach((watcher) => watcher());

function watch(watcher) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** The browser's modal traps the focus, closes on Escape and stacks over the ones already open. */
export default function Overlay({ label, onClose, children }) {
  const id = useId();
  useEffect(() => {
    openIds.push(id);
    announce();
    return () => {
      openIds.splice(openIds.indexOf(id), 1);
      announce();
    };
  }, [id]);

  // A covered modal loses its role but would still be read out.
  const isCovered = useSyncExternalStore(watch, () => openIds.includes(id) && topmost() !== id);
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
