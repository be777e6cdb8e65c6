import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** Offers a page as a PDF. The system's share sheet can print it too. */
export async function sharePdf(html) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
