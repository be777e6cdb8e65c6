import { LIMITS } from "@fieldplan/domain";
import * as z from "zod";
import { readInput } from "../../failure.js";
import { pull } from "../../sync/pull.js";
import { push } from "../../sync/push.js";
import { signedIn } from "../guards.js";

const PULL_QUERY = { since: z.string().optional(), limit: z.coerce.number().int().min(1).optional() };

export default async function syncRoutes(app) {
  const { store } = app;
  app.addHook("onRequest", signedIn);

  app.get("/sync", async ({ caller, query }, reply) => {
    const page = await pull(store, caller, readInput(query, PULL_QUERY));
    return reply.type("application/json; charset=utf-8").send(page);
  });

  app.post("/sync/push", { bodyLimit: LIMITS.pushBytes }, ({ caller, body }) => push(store, caller, body));
}
