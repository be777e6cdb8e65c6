const KEY = "fieldplan.token";

// A browser has no keychain. The token gets the same protection as the records: the page's origin.
export const vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
