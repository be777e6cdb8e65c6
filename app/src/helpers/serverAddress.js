/** The origin of the server that someone typed, such as "plan.example.com", or null if it is none. */
export function parseServerAddress(typed) {
  const text = typed.trim();
  if (/\s/.test(text)) return null;
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    const usable = ["http:", "https:"].includes(url.protocol) && !url.username && !url.password;
    return usable ? url.origin : null;
  } catch {
    return null;
  }
}
