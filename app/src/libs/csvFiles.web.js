import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_MS = 60_000;

export async function pickCsv() {
  const { assets } = await getDocumentAsync({ type: [".csv", ".tsv", ".txt"], base64: false });
  return assets?.[0]?.file ?? null;
}

export async function saveCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}
