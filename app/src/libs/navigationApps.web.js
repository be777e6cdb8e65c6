import { webLinks } from "../helpers/fieldwork/mapLinks";

export const linksTo = async (place) => webLinks(place);

export const openLink = async (url) => void window.open(url, "_blank", "noopener,noreferrer");
