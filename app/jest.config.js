// These ship code that Node cannot run as it is.
const UNTRANSPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@rnmapbox",
  "@reduxjs",
  "immer",
  "react-redux",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.js"],
  testEnvironment: "<rootDir>/test/support/environment.cjs",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join("|")})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: "50%",
  // The first test of a file pays for compiling the whole app.
  testTimeout: 360_000,
};
