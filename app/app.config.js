const { version } = require("./package.json");

const IMAGES = "./src/assets/images";
const APP_ID = process.env.FIELDPLAN_APP_ID ?? "app.fieldplan.mobile";

module.exports = {
  name: "Fieldplan",
  slug: "fieldplan",
  scheme: "fieldplan",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/icon.png`,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A restored backup would put one device's queue of unsent changes on a second device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: `${IMAGES}/adaptive-icon.png`, backgroundColor: "#F16733" },
  },
  web: { output: "single", favicon: `${IMAGES}/favicon.png` },
  plugins: [
    "expo-background-task",
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 160,
        backgroundColor: "#F5F7FB",
        dark: { backgroundColor: "#0E1117" },
      },
    ],
  ],
};
