import { createURL } from "expo-linking";
import { TABS } from "./navigationRef";

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]));

/** Gives each screen its URL. A link straight to a screen opens it over the tabs, so Back has a place to go. */
export default function linkingFor({ tabs, screens }) {
  return {
    prefixes: [createURL("/")],
    config: { initialRouteName: TABS, screens: { [TABS]: { screens: pathsOf(tabs) }, ...pathsOf(screens) } },
  };
}
