import { createHash, randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { Failure } from "../failure.js";

const MAGIC_NUMBERS = { "image/jpeg": "ffd8ff", "image/png": "89504e470d0a1a0a" };
const HEAD_BYTES = 8;

/** A file is named after its content, so the same picture is stored once and never changes. */
export const mediaPath = (store, companyKey, sha256) =>
  join(store.dataDir, "media", String(companyKey), sha256);

const imageTypeOf = (head) =>
  Object.keys(MAGIC_NUMBERS).find((type) => head.toString("hex").startsWith(MAGIC_NUMBERS[type]));

async function flushFolder(path) {
  // Windows cannot open a folder.
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/**
 * Streams an upload to disk and gives `work` its `{ sha256, size, contentType, keep() }`. There is no
 * `contentType` unless it is a JPEG or a PNG. Whatever `work` does not keep is deleted.
 */
export async function withUpload(store, companyKey, stream, work) {
  const folder = join(store.dataDir, "incoming");
  await mkdir(folder, { recursive: true });
  const arriving = join(folder, randomUUID());
  const hash = createHash("sha256");
  let [head, size] = [Buffer.alloc(0), 0];

  async function* measure(chunks) {
    for await (const chunk of chunks) {
      if (size < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
      size += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  }

  try {
    await pipeline(stream, measure, createWriteStream(arriving, { flush: true })).catch((error) => {
      // Only the disk's errors are the server's own. The rest come from a body that stops short.
      throw error.syscall
        ? error
        : new Failure("invalid", { field: "file", message: "The upload was cut short." });
    });
    const sha256 = hash.digest("hex");
    const keep = async () => {
      const path = mediaPath(store, companyKey, sha256);
      await mkdir(dirname(path), { recursive: true });
      await rename(arriving, path);
      await flushFolder(dirname(path));
    };
    return await work({ sha256, size, contentType: imageTypeOf(head), keep });
  } finally {
    await rm(arriving, { force: true });
  }
}
