import { LIMITS, fieldKinds } from "@fieldplan/domain";
import { Failure, readInput } from "../../failure.js";
import { askNominatim, knownPlace } from "../../media/geocode.js";
import { describeError } from "../errors.js";
import { signedIn } from "../guards.js";

const QUERY = { q: fieldKinds.line(LIMITS.address).refine(Boolean, "required") };

export default async function geocodeRoutes(app) {
  const { store, settings } = app;

  const askGeocoder = (address, log) =>
    settings.geocoderUrl &&
    askNominatim(settings.geocoderUrl, address).catch((error) =>
      log.warn({ error: describeError(error) }, "the geocoder failed"),
    );

  app.get("/geocode", { onRequest: signedIn }, async ({ caller, query, log }) => {
    const { q } = readInput(query, QUERY);
    const place = (await knownPlace(store, caller, q)) ?? (await askGeocoder(q, log));
    if (!place) throw new Failure("not_found");
    return place;
  });
}
