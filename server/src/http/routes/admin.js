import { fieldKinds } from "@fieldplan/domain";
import { sql } from "kysely";
import { endDevices, listDevices } from "../../accounts/devices.js";
import { resetPassword } from "../../accounts/sessions.js";
import { Failure, readInput } from "../../failure.js";
import { readCompany, writeCompany } from "../../sync/companyWrite.js";
import { signedInAsAdmin } from "../guards.js";

export default async function adminRoutes(app) {
  const { store } = app;
  app.addHook("onRequest", signedInAsAdmin);

  app.post("/admin/users/:id/password", async ({ caller, params, body }) => ({
    password: await resetPassword(store, caller.companyKey, params.id, body),
  }));

  app.get("/admin/devices", async ({ caller }) => ({
    devices: await readCompany(store, caller.companyKey, listDevices),
  }));

  app.delete("/admin/devices/:id", async ({ caller, params, query }, reply) => {
    const { id } = readInput(params, { id: fieldKinds.id });
    const { wipe } = readInput(query, { wipe: fieldKinds.oneOf(["true", "false"]).optional() });
    const code = wipe === "true" ? "revoked" : "sign_in_again";
    const ended = await writeCompany(store, caller.companyKey, (ledger) =>
      endDevices(ledger, code, sql`id = ${id}`),
    );
    if (ended === 0) throw new Failure("not_found");
    return reply.code(204).send();
  });
}
