import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";
import base64Bytes from "../helpers/fieldwork/base64Bytes";
import { discardTemporary } from "./files";

const LONG_EDGE = 2048;

/** An upright JPEG with a long edge of at most 2048 px, as bytes. */
export async function compress(uri) {
  // Measured once decoded, because the camera's own figures can ignore the EXIF orientation.
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  // `resize` would enlarge a small photo, and distort one that is given both sides.
  if (Math.max(image.width, image.height) > LONG_EDGE)
    image = await context
      .resize({ [image.width > image.height ? "width" : "height"]: LONG_EDGE })
      .renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  // Copies left in the cache would outlive a sign-out.
  [saved.uri, uri].forEach(discardTemporary);
  return base64Bytes(saved.base64);
}

const uriOf = (result) => result?.assets?.[0]?.uri ?? null;

/** The address of a new photo, or null if the user backed out. */
export const shoot = async () => uriOf(await launchCameraAsync({ mediaTypes: "images" }));

/** The photo that was taken while Android had killed the app, if any. */
export const interruptedShot = async () => uriOf(await getPendingResultAsync());
