import { open } from "node:fs/promises";
import multipart from "@fastify/multipart";
import { LIMITS, fieldKinds } from "@fieldplan/domain";
import { Failure, readInput } from "../../failure.js";
import { addAttachment, attachmentSeenBy } from "../../media/attachments.js";
import { mediaPath, withUpload } from "../../media/files.js";
import { signedIn } from "../guards.js";

const UPLOAD_FIELDS = {
  id: fieldKinds.id,
  eventId: fieldKinds.id,
  kind: fieldKinds.oneOf(["photo", "signature"]),
  takenAt: fieldKinds.instant,
};
const FIELD_BYTES = 4096;

const notAnImage = () => new Failure("invalid", { field: "file", message: "Send a JPEG or a PNG image." });
const tooLarge = () =>
  new Failure("too_large", { message: `An upload is limited to ${LIMITS.uploadBytes / 2 ** 20} MB.` });

export default async function attachmentRoutes(app) {
  const { store } = app;
  app.addHook("onRequest", signedIn);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: FIELD_BYTES },
  });

  app.post("/attachments", async (request) => {
    const { caller } = request;
    if (Number(request.headers["content-length"]) > LIMITS.uploadBytes + 10 * FIELD_BYTES) throw tooLarge();
    const part = await request.file().catch(() => null);
    if (!part) throw notAnImage();
    return withUpload(store, caller.companyKey, part.file, (upload) => {
      if (part.file.truncated) throw tooLarge();
      const fields = Object.entries(part.fields).map(([name, { value }]) => [name, value]);
      const input = readInput(Object.fromEntries(fields), UPLOAD_FIELDS);
      if (!upload.contentType) throw notAnImage();
      return addAttachment(store, caller, input, upload);
    });
  });

  app.get("/attachments/:remoteKey", { compress: false }, async ({ caller, params }, reply) => {
    const isKey = fieldKinds.ID_PATTERN.test(params.remoteKey);
    const attachment = isKey && (await attachmentSeenBy(store, caller, params.remoteKey));
    if (!attachment) throw new Failure("not_found");
    const file = await open(mediaPath(store, caller.companyKey, attachment.sha256));
    return reply
      .type(attachment.contentType)
      .header("content-length", attachment.size)
      .send(file.createReadStream());
  });
}
