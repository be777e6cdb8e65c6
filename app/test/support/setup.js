import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

// Only bounds a failure: a busy machine must not become one.
configure({ asyncUtilTimeout: 90_000 });

jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  // The real one reads the scheme from a manifest that only a build has.
  createURL: (path) => `fieldplan://${path.replace(/^\//, "")}`,
}));
jest.mock("expo-secure-store", () => require("./expoSecureStore"));
jest.mock("expo-sqlite", () => require("./expoSqlite"));
jest.mock("../../src/libs/replica", () => ({ getReplica: jest.fn() }));
