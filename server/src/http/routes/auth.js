import { changePassword, signIn, signOut } from "../../accounts/sessions.js";
import { signedIn } from "../guards.js";

export default async function authRoutes(app) {
  const { store } = app;

  app.post("/auth/sign-in", (request) => signIn(store, request.body));

  app.post("/auth/sign-out", { onRequest: signedIn }, async (request, reply) => {
    await signOut(store, request.caller);
    return reply.code(204).send();
  });

  app.post("/auth/password", { onRequest: signedIn }, async (request, reply) => {
    await changePassword(store, request.caller, request.body);
    return reply.code(204).send();
  });
}
