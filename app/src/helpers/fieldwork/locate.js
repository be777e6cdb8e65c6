import { hasCoordinates } from "./mapLinks";

// Someone is waiting in a van, and the navigation app can look the address up too.
const GEOCODE_TIMEOUT_MS = 3000;

/** The place with its own coordinates, else the server's, else as the bare address. */
export default async function locate(replica, { address, lat, lng }) {
  const place = { address, lat, lng };
  if (hasCoordinates(place) || replica.status.online === false) return place;
  const found = await replica
    .request({ url: "/geocode", params: { q: address }, timeout: GEOCODE_TIMEOUT_MS })
    .catch(() => null);
  return { address, lat: found?.lat, lng: found?.lng };
}
