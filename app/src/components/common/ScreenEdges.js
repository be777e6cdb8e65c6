import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The edges of the window that a tab bar or a surrounding screen already keeps clear, as `{ top: 0 }`. */
export const CoveredEdges = createContext({});

/** The safe-area insets that are left for the caller to keep clear. */
export function useScreenEdges() {
  return { ...useSafeAreaInsets(), ...useContext(CoveredEdges) };
}
