export default function base64Bytes(base64) {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
