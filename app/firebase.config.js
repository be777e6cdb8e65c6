const { existsSync } = require("node:fs");
const { resolve } = require("node:path");

const ifPresent = (path) => (existsSync(resolve(__dirname, path)) ? path : undefined);

/** Firebase's files, by platform. A prebuild fails on one that is missing, so Crashlytics is set up only with them. */
module.exports = {
  android: ifPresent(process.env.GOOGLE_SERVICES_JSON ?? "./google-services.json"),
  ios: ifPresent(process.env.GOOGLE_SERVICE_INFO_PLIST ?? "./GoogleService-Info.plist"),
};
