import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Gives `{ name, size, text() }`, or null if the user backs out. Phones label CSV in many ways, so any file may be chosen. */
export async function pickCsv() {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset ? { name: asset.name, size: asset.size, text: () => new File(asset.uri).text() } : null;
}

export async function saveCsv(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
