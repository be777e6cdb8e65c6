import { createNavigationContainerRef } from "@react-navigation/native";

/** The stack's first screen, which holds the tabs. */
export const TABS = "Tabs";

export const navigationRef = createNavigationContainerRef();

/** Shows a tab from anywhere, closing the screens that lie over the tabs. */
export function openTab(name, params) {
  navigationRef.navigate(TABS, { screen: name, params }, { pop: true });
}
