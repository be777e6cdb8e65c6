/** expo-print would print the app itself. The browser's dialog prints the page or saves it as a PDF. */
export async function sharePdf(html) {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html });
  frame.setAttribute("aria-hidden", "true");
  Object.assign(frame.style, { position: "fixed", width: 0, height: 0, border: 0 });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => frame.remove();
  frame.contentWindow.print();
}
