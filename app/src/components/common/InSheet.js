import { createContext } from "react";

/** True inside a phone's bottom sheet, whose inputs must tell it about the keyboard. */
export default createContext(false);
