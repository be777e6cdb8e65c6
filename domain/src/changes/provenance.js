// What the server remembers of who wrote a record, which is all that the merge needs. A write is
// `[version, editedAt, userId, deviceId]`. `units` holds the last write of each unit since the record was
// created, and `latest` the last writes of the two devices that wrote most recently.

export const NO_PROVENANCE = { units: {}, latest: [] };

const isRival = (write, { baseVersion, userId, deviceId }) =>
  write !== undefined && write[0] > baseVersion && (write[2] !== userId || write[3] !== deviceId);

/** Whether another device changed the record after the version that this change was made on. */
export const isConflict = (provenance, origin) => provenance.latest.some((write) => isRival(write, origin));

export const rivalsOf = (provenance, origin) => (unit) => {
  const write = provenance.units[unit];
  return isRival(write, origin) ? { editedAt: write[1], userId: write[2] } : null;
};

export function withWrite(provenance, units, { version, editedAt, userId, deviceId }) {
  const write = [version, editedAt, userId, deviceId];
  const other = provenance.latest.find((earlier) => isRival(earlier, { baseVersion: 0, userId, deviceId }));
  return {
    units: { ...provenance.units, ...Object.fromEntries(units.map((unit) => [unit, write])) },
    latest: other ? [write, other] : [write],
  };
}
