// Offsets come from Intl directly: dayjs's timezone plugin is wrong on Hermes and around clock changes.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const zones = new Map();

function zoneNamed(timeZone) {
  let zone = zones.get(timeZone);
  if (!zone) {
    const parts = ["year", "month", "day", "hour", "minute", "second"].map((part) => [part, "numeric"]);
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      ...Object.fromEntries(parts),
    });
    zone = { formatter, offsetsByUtcDay: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

// The digits are read from `format`, because iOS mislabels `formatToParts`.
function measureOffset({ formatter }, ms) {
  const [month, day, year, hour, minute, second] = formatter.format(ms).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(ms / 1000) * 1000;
}

function offsetAtUtcMidnight(zone, utcDay) {
  if (!zone.offsetsByUtcDay.has(utcDay))
    zone.offsetsByUtcDay.set(utcDay, measureOffset(zone, utcDay * DAY_MS));
  return zone.offsetsByUtcDay.get(utcDay);
}

/** How many milliseconds the zone's clocks are ahead of UTC at an instant. */
export function offsetAt(ms, timeZone) {
  const zone = zoneNamed(timeZone);
  const utcDay = Math.floor(ms / DAY_MS);
  const offset = offsetAtUtcMidnight(zone, utcDay);
  return offset === offsetAtUtcMidnight(zone, utcDay + 1) ? offset : measureOffset(zone, ms);
}

/** When the zone's clocks read `wallMs`. A repeated time is its first pass; a skipped one moves forward. */
export function instantOfWallClock(wallMs, timeZone) {
  const early = wallMs - offsetAt(wallMs - DAY_MS, timeZone);
  const late = wallMs - offsetAt(wallMs + DAY_MS, timeZone);
  const reads = (ms) => ms + offsetAt(ms, timeZone) === wallMs;
  return !reads(early) && reads(late) ? late : early;
}

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}
