export const LIMITS = {
  pushChanges: 500,
  pushBytes: 4 * 1024 * 1024,
  name: 200,
  address: 500,
  notes: 20_000,
  message: 4_000,
  list: 200,
  eventYears: 5,
  hoursPerDay: 24,
  uploadBytes: 15 * 1024 * 1024,
  passwordMin: 8,
  passwordMax: 200,
};
