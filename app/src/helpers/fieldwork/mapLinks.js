export const hasCoordinates = ({ lat, lng }) => lat != null && lng != null;
export const hasLocation = (place) => Boolean(place.address) || hasCoordinates(place);

export const placeText = (place) => place.address || `${place.lat}, ${place.lng}`;

const targetOf = (place) =>
  hasCoordinates(place) ? `${place.lat},${place.lng}` : encodeURIComponent(place.address);
const wazeQuery = (place) => `${hasCoordinates(place) ? "ll" : "q"}=${targetOf(place)}&navigate=yes`;

/** Android answers this with its own chooser. */
export const geoLink = (place) => `geo:0,0?q=${targetOf(place)}`;

/** Each scheme is also listed under LSApplicationQueriesSchemes in app.config.js. */
export const iosLinks = (place) => [
  { id: "apple", url: `maps://?daddr=${targetOf(place)}` },
  { id: "google", url: `comgooglemaps://?daddr=${targetOf(place)}` },
  { id: "waze", url: `waze://?${wazeQuery(place)}` },
];

export const webLinks = (place) => [
  { id: "google", url: `https://www.google.com/maps/dir/?api=1&destination=${targetOf(place)}` },
  { id: "apple", url: `https://maps.apple.com/?daddr=${targetOf(place)}` },
  { id: "waze", url: `https://waze.com/ul?${wazeQuery(place)}` },
];
