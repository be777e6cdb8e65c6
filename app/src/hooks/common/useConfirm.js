import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * `await confirm({ title, message, confirmLabel, cancelLabel, danger, input })` gives true or false.
 * With `input: { label, placeholder, maxLength }` text is required, and a yes gives that text.
 */
export default function useConfirm() {
  return useContext(ConfirmContext);
}
