import { Directory, File, Paths } from "expo-file-system";

// Documents, because the system may empty the cache. The path is worked out each time: it moves on an iOS update.
const folder = () => new Directory(Paths.document, "media");
const fileNamed = (name) => new File(folder(), name);

/** Where photos and signatures are kept, in the shape that the replica expects. */
export const files = {
  async write(name, bytes) {
    folder().create({ idempotent: true });
    fileNamed(name).write(bytes);
  },
  formPart: async (name) => ({
    uri: fileNamed(name).uri,
    name,
    type: name.endsWith(".png") ? "image/png" : "image/jpeg",
  }),
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  remove: async (name) => fileNamed(name).delete(),
};

/** A `uri` that an Image can show, until `release()`. */
export const openPicture = async (name) => ({ uri: fileNamed(name).uri, release() {} });

/** A printed page on iOS cannot load local files, so it gets the picture inline. */
export const printableSignature = async (name) => `data:image/png;base64,${await fileNamed(name).base64()}`;

export function discardTemporary(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
