const firebaseFiles = require("./firebase.config");
const { version } = require("./package.json");

const IMAGES = "./src/assets/images";
const APP_ID = process.env.FIELDPLAN_APP_ID ?? "app.fieldplan.mobile";

const CRASHLYTICS_PLUGINS = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "static" } }],
];

module.exports = {
  name: "Fieldplan",
  slug: "fieldplan",
  scheme: "fieldplan",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: { LSApplicationQueriesSchemes: ["maps", "comgooglemaps", "waze"] },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    // A restored backup would put one device's queue of unsent changes on a second device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: `${IMAGES}/adaptive-icon.png`, backgroundColor: "#F16733" },
  },
  web: { output: "single", favicon: `${IMAGES}/favicon.png` },
  extra: { crashReports: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) } },
  plugins: [
    ...(firebaseFiles.android || firebaseFiles.ios ? CRASHLYTICS_PLUGINS : []),
    "@rnmapbox/maps",
    [
      "expo-image-picker",
      { cameraPermission: "Fieldplan uses the camera to add photos to a job.", microphonePermission: false },
    ],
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
