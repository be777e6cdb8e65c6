import { sql } from "kysely";
import { readCompany } from "../sync/companyWrite.js";
import { recordSeenBy, viewerIn } from "../sync/viewers.js";

const GEOCODER_TIMEOUT_MS = 4000;

const addressKey = (address) => (address ?? "").normalize().toLowerCase().replace(/\s+/g, "");

/** Narrows the search in SQL, where SQLite folds the case of ASCII letters only. */
const patternFor = (key) => `%${(key.match(/[a-z0-9]+/g) ?? []).slice(0, 20).join("%")}%`;

/** Coordinates that the company already has for an address, on a record that the caller may see. */
export function knownPlace(store, { companyKey, userId }, address) {
  const key = addressKey(address);
  return readCompany(store, companyKey, async (ledger) => {
    const viewer = await viewerIn(ledger, userId);
    for (const entity of ["customer", "event"]) {
      const rows = await ledger.queries.all(sql`select data from records
        where company = ${companyKey} and entity = ${entity} and data not like '%"lat":null%'
          and lower(replace(data, ' ', '')) like ${patternFor(key)} order by rid desc`);
      for (const { id, address: known, lat, lng } of rows.map(({ data }) => JSON.parse(data))) {
        const matches = addressKey(known) === key && lat != null && lng != null;
        if (matches && (await recordSeenBy(ledger, viewer, entity, id))) return { lat, lng };
      }
    }
    return null;
  });
}

/** Asks the operator's Nominatim server. Null means no match; a server that fails makes it throw. */
export async function askNominatim(serverUrl, address) {
  const url = new URL("search", serverUrl.replace(/\/?$/, "/"));
  url.search = new URLSearchParams({ q: address, format: "jsonv2", limit: 1 });
  const response = await fetch(url, {
    headers: { "user-agent": "Fieldplan" },
    signal: AbortSignal.timeout(GEOCODER_TIMEOUT_MS),
  });
  if (!response.ok) throw Object.assign(new Error("The geocoder refused."), { code: response.status });
  const [match] = await response.json();
  const place = { lat: Number.parseFloat(match?.lat), lng: Number.parseFloat(match?.lon) };
  return Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180 ? place : null;
}
