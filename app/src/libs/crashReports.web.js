// Crashlytics has no browser SDK.

export function startCrashReports() {}

export function setCrashUser() {}

export function reportError(error) {
  console.error(error);
}
