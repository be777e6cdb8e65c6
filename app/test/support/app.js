import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Linking } from "react-native";
import App from "../../App";
import { openDatabase } from "../../src/libs/database";
import { files } from "../../src/libs/files";
import { getReplica } from "../../src/libs/replica";
import { vault } from "../../src/libs/vault";
import routes from "../../src/navigators/routes";
import { disk } from "./expoFileSystem";
import { keychain } from "./expoSecureStore";
import { forgetDatabases } from "./expoSqlite";

// Screens load lazily. Compiling them on a cold cache must not count against a test's wait.
for (const { getComponent } of routes) getComponent();

const { backend } = globalThis;
const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
  keychain.clear();
  disk.files.clear();
  forgetDatabases();
  await AsyncStorage.clear();
});

/** A new company on the real server, with the helpers of the browser tests' `company`. */
export const createCompany = backend.createCompany;

/** Presses an element, or the button with that name. */
export async function press(target) {
  const isName = typeof target === "string" || target instanceof RegExp;
  const element = isName ? await screen.findByRole("button", { name: target, disabled: false }) : target;
  await act(async () => void fireEvent.press(element));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the whole app on a new device, at `path`, with `user` signed in unless that is null. */
export async function renderApp(user, { path } = {}) {
  const link = await backend.openLink();

  async function launch(prepare) {
    device.replica = await backend.openReplica({
      database: await openDatabase(),
      vault,
      files,
      newId: randomUUID,
    });
    await prepare?.(device.replica);
    getReplica.mockResolvedValue(device.replica);
    Linking.getInitialURL.mockResolvedValue(path ? `fieldplan://${path}` : null);
    render(<App />);
    await (user
      ? screen.findAllByText("Settings", { includeHiddenElements: true })
      : screen.findByText("Sign in"));
  }

  async function signIn(replica) {
    const { companyCode, email, password } = user;
    await replica.signIn({ serverUrl: link.url, companyCode, email, password });
    await replica.sync();
  }

  function setConnected(isConnected) {
    link.setUp(isConnected);
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    act(() => void listener({ isConnected }));
  }

  const device = {
    serverUrl: link.url,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    sync: () => act(() => device.replica.sync()),

    /** Saves on the device, as a screen would. */
    async save(entity, id, fields) {
      const { record, problems } = await act(() => device.replica.save(entity, id, fields));
      if (problems) throw new Error(`The ${entity} was not saved: ${JSON.stringify(problems)}`);
      return record;
    },
    add: (entity, fields) => device.save(entity, randomUUID(), fields),

    async restart() {
      screen.unmount();
      await device.replica.stop();
      await launch();
    },
  };

  cleanups.push(async () => {
    await device.replica?.stop();
    link.close();
  });
  await launch(user ? signIn : null);
  return device;
}
