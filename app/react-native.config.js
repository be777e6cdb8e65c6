const firebaseFiles = require("./firebase.config");

const unconfigured = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const unlinked = { platforms: Object.fromEntries(unconfigured.map((platform) => [platform, null])) };

module.exports = {
  dependencies: { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
