/** The picker always reports the camera as granted here. A browser that cannot be asked has not refused. */
export async function mayUseCamera() {
  const permission = await navigator.permissions?.query({ name: "camera" }).catch(() => null);
  return permission?.state !== "denied";
}

// No page may open a browser's settings.
export const openCameraSettings = null;
