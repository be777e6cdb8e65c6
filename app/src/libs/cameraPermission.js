import { requestCameraPermissionsAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";

export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

/** Null where the app cannot open the place in which the permission is given. */
export const openCameraSettings = () => openSettings();
