import { freeSeat, userIdWithEmail } from "../accounts/operator.js";
import { resetPassword } from "../accounts/sessions.js";
import { usingCompany, withCompanyOptions } from "./options.js";

const usingUser = (email, options, work) =>
  usingCompany(options, async (store, { key }) => work(store, key, await userIdWithEmail(store, key, email)));

async function free(email, options) {
  const devices = await usingUser(email, options, freeSeat);
  console.log(devices > 0 ? `Freed the seat of ${email}.` : `${email} holds no seat.`);
}

async function reset(email, options) {
  const given = process.env.FIELDPLAN_PASSWORD;
  const password = await usingUser(email, options, (store, key, userId) =>
    resetPassword(store, key, userId, { password: given }),
  );
  console.log(`Reset the password of ${email}.`);
  if (!given) console.log(`  Password  ${password}  (shown only now)`);
}

export default function addUserCommands(program) {
  const user = program.command("user").description("let a locked-out user back in");

  withCompanyOptions(user.command("free-seat <email>"))
    .description("free a user's seat; their devices keep unsent work and ask them to sign in again")
    .action(free);

  withCompanyOptions(user.command("reset-password <email>"))
    .description("set a user's password to FIELDPLAN_PASSWORD, or to a generated one")
    .action(reset);
}
