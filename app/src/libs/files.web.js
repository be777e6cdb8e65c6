const PREFIX = "/media/";

const shelf = () => caches.open("fieldplan-media");
const readBlob = async (name) => (await (await shelf()).match(PREFIX + name)).blob();

export const files = {
  write: async (name, bytes) => (await shelf()).put(PREFIX + name, new Response(bytes)),
  formPart: readBlob,
  list: async () =>
    (await (await shelf()).keys()).map(({ url }) => new URL(url).pathname.slice(PREFIX.length)),
  remove: async (name) => void (await (await shelf()).delete(PREFIX + name)),
};

export async function openPicture(name) {
  const uri = URL.createObjectURL(await readBlob(name));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function printableSignature(name) {
  const reader = new FileReader();
  const blob = new Blob([await readBlob(name)], { type: "image/png" });
  return new Promise((resolve, reject) => {
    Object.assign(reader, { onload: () => resolve(reader.result), onerror: () => reject(reader.error) });
    reader.readAsDataURL(blob);
  });
}

export const discardTemporary = (uri) => URL.revokeObjectURL(uri);
