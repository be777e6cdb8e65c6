import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { canOpenURL, openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import { files, openPicture } from "../src/libs/files";
import { createCompany, press, renderApp, type } from "./support/app";
import { disk, File } from "./support/expoFileSystem";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const saveAsync = async () => ({ uri: "file:///cache/small.jpg", base64: "/9j/4AECAw==" });
  const renderAsync = async () => ({ width: 800, height: 600, saveAsync });
  return { ImageManipulator: { manipulate: () => ({ renderAsync }) }, SaveFormat: { JPEG: "jpeg" } };
});
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `fieldplan://${path.replace(/^\//, "")}`,
  canOpenURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock("react-native-signature-canvas", () => {
  const { createElement, useImperativeHandle } = require("react");
  return function Pad({ ref, onOK }) {
    useImperativeHandle(ref, () => ({ readSignature: () => onOK("data:image/png;base64,iVBORw0KGgo=") }));
    return createElement("WebView");
  };
});

const ADDRESS = "12 Rue de l'Église & Fils #3";

async function openJob() {
  const company = await createCompany();
  const employee = await company.addUser("employee");
  const job = await company.add("event", {
    type: "mission_report",
    title: "Boiler service",
    start: "2031-06-02T07:00:00.000Z",
    end: "2031-06-02T09:00:00.000Z",
    assigneeIds: [employee.id],
    address: ADDRESS,
  });
  const device = await renderApp(employee, { path: `events/${job.id}` });
  device.goOffline();
  return { device, job };
}

test("acceptance 7: a confirmed signature is kept as a PNG and freezes the slip, offline", async () => {
  const { device, job } = await openJob();
  await press("Get signature");
  await type("Signer's name", "Ada Byron");
  await press("Confirm");
  await screen.findByText(/^Signed by Ada Byron/);

  const [{ file }] = await device.replica.media.of([job.id]);
  expect(await new File((await openPicture(file)).uri).base64()).toBe("iVBORw0KGgo=");
  await expect(device.save("event", job.id, { notes: "Changed" })).rejects.toThrow("slip_frozen");
});

test("acceptance 10: Navigate hands over the whole address, and copies it only if nothing opens", async () => {
  canOpenURL.mockResolvedValue(false);
  openURL.mockResolvedValue(true);
  await openJob();
  await press("Navigate");
  const start = Platform.select({ android: "geo:0,0?q=", ios: "maps://?daddr=" });
  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith(`${start}12%20Rue%20de%20l'%C3%89glise%20%26%20Fils%20%233`),
  );
  expect(setStringAsync).not.toHaveBeenCalled();

  openURL.mockRejectedValue(new Error("No app handles this link"));
  await press("Navigate");
  await screen.findByText("Address copied");
  expect(setStringAsync).toHaveBeenCalledWith(ADDRESS);
});

test("acceptance 12: a refused camera is explained, with a link to the system's settings", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openJob();
  await press("Take photo");
  await screen.findByText("Camera access is off");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("a photo outlives the app being killed behind the camera, and its folder moving", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const { device, job } = await openJob();
  await press("Take photo");
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///cache/shot.jpg" }] });
  await device.restart();
  await screen.findByRole("button", { name: "Photo 1 of 1" });

  disk.container = "file:///app-2";
  const [{ file }] = await act(() => device.replica.media.of([job.id]));
  for (const { uri } of [await openPicture(file), await files.formPart(file)]) {
    expect(uri).toBe(`file:///app-2/documents/media/${file}`);
    expect(new File(uri).exists).toBe(true);
  }
});
