import { isAdmin } from "@fieldplan/domain";
import { authenticate } from "../accounts/devices.js";
import { Failure } from "../failure.js";
import { readCompany } from "../sync/companyWrite.js";

// These run on request, so that nobody's body is read before their token is.

export async function signedIn(request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  request.caller = await authenticate(request.server.store, token);
}

export async function signedInAsAdmin(request) {
  await signedIn(request);
  const { companyKey, userId } = request.caller;
  const user = await readCompany(request.server.store, companyKey, ({ directory }) =>
    directory.users.get(userId),
  );
  if (!isAdmin(user)) throw new Failure("forbidden");
}
