const TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

let loading = null;

async function load() {
  const Mapbox = require("@rnmapbox/maps").default;
  // In this order: Android crashes if telemetry is turned off before there is a token.
  await Mapbox.setAccessToken(TOKEN);
  Mapbox.setTelemetryEnabled(false);
  return Mapbox;
}

/** Resolves to the library, ready for use. It is null without a token, where a map would crash Android. */
export const loadMapbox = TOKEN ? () => (loading ??= load()) : null;
