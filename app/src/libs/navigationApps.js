import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";
import { geoLink, iosLinks } from "../helpers/fieldwork/mapLinks";

/** The `{ id, url }` links to a place. With only one there is nothing for the app to ask. */
export async function linksTo(place) {
  // Android's `canOpenURL` says no to apps that the manifest does not name, so the link is simply tried.
  if (Platform.OS === "android") return [{ id: "system", url: geoLink(place) }];
  const links = iosLinks(place);
  const installed = await Promise.all(links.map(({ url }) => canOpenURL(url).catch(() => false)));
  return installed.includes(true) ? links.filter((link, index) => installed[index]) : links.slice(0, 1);
}

export const openLink = (url) => openURL(url);
