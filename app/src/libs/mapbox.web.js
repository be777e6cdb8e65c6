// The browser shows addresses, and leaves maps to Navigate.
export const loadMapbox = null;
