import { sql } from "kysely";
import { endDevices } from "../../../server/src/accounts/devices.js";
import { writeCompany } from "../../../server/src/sync/companyWrite.js";
import { EDITS, reorganise } from "./edits.js";
import { checkPromises, checkRules } from "./promises.js";
import { World } from "./world.js";

const edit = (world, device) => world.dice.weighted(EDITS)(world, device);
const sync = (world, device) => device.sync();

const killDuring = (act, statements) => (world, device) =>
  device.killDuring(() => act(world, device), world.dice.below(statements));

async function syncWhileOthersWrite(world, device) {
  let writesLeft = 3;
  device.line.meanwhile = async () => {
    if (writesLeft === 0 || world.dice.chance(50)) return;
    writesLeft--;
    const other = world.dice.one(world.devices.filter((one) => one !== device));
    await (other === world.devices[0] ? reorganise : edit)(world, other);
    await other.sync();
    if (world.dice.chance(50)) await edit(world, device);
  };
  await device.sync();
  device.line.meanwhile = null;
}

const deliverStrayRequest = ({ dice, strayRequests }) =>
  strayRequests.length > 0 && strayRequests.splice(dice.below(strayRequests.length), 1)[0]();

const freeSeat = ({ standIn, company }, { user }) =>
  writeCompany(standIn.store, company.key, (ledger) =>
    endDevices(ledger, "sign_in_again", sql`user_id = ${user.id}`),
  );

const OPERATIONS = [
  [1, freeSeat],
  [110, edit],
  [44, sync],
  [8, syncWhileOthersWrite],
  [12, ({ dice }, device) => (device.line.offline = dice.chance(35))],
  [4, deliverStrayRequest],
  [4, killDuring(edit, 12)],
  [8, killDuring(sync, 40)],
  [2, (world) => reorganise(world, world.devices[0])],
  [1, ({ dice }, device) => (device.clockErrorMs += (dice.below(48) - 24) * 3_600_000)],
];

/**
 * Runs a company through a number of random operations, lets every device sync, and checks what sync promises.
 *
 * @param sabotage is given the world first, to plant a fault in it
 * @returns `findings`, each `{ kind, detail }`, and `counts` of what happened
 */
export async function simulate({ seed, operations, sabotage }) {
  const world = await World.create(seed);
  try {
    await sabotage?.(world);
    world.isCalm = false;
    for (let done = 0; done < operations; done++) {
      world.nowMs += world.dice.below(60_000);
      await world.dice.weighted(OPERATIONS)(world, world.dice.one(world.devices));
      if (done % 50 === 0) checkRules(world);
    }
    world.isCalm = true;
    // A device whose seat was freed learns so in one round, and signs in and sends in the next.
    for (const device of [...world.devices, ...world.devices]) await device.sync();
    for (const deliver of world.strayRequests) await deliver();
    for (const device of world.devices) await device.sync();
    await checkPromises(world);
    return { findings: world.findings, counts: world.counts };
  } finally {
    await world.close();
  }
}
