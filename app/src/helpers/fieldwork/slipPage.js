import paper from "../../assets/theme/paper";

const asText = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const STYLE = `@page { margin: 18mm; }
  body { font: 11pt/1.4 system-ui, sans-serif; color: ${paper.ink}; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6pt 0; border-top: 1px solid ${paper.rule}; text-align: left; vertical-align: top; }
  th { width: 28%; font-weight: normal; color: ${paper.faint}; }
  td { white-space: pre-wrap; }
  figure { margin: 18pt 0 0; break-inside: avoid; }
  img { max-width: 80mm; max-height: 50mm; }`;

/** A signed slip as a page that needs no network. `signature` is a data URL. */
export default function slipPage({ heading, title, lines, signature, signedBy }) {
  const rows = lines.map(({ label, value }) => `<tr><th>${asText(label)}</th><td>${asText(value)}</td></tr>`);
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${asText(title)}</title><style>${STYLE}</style></head>
    <body><p>${asText(heading)}</p><h1>${asText(title)}</h1><table>${rows.join("")}</table>
    <figure><img src="${asText(signature)}" alt=""><figcaption>${asText(signedBy)}</figcaption></figure></body></html>`;
}
