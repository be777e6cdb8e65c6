// What must hold once every device has synced. Like secrecy.js, it uses none of the product's rules.
import { isDeepStrictEqual } from "node:util";
import { ZONE } from "../testCompany.js";
import { Device } from "./device.js";
import { maySee } from "./secrecy.js";

const MUST_ARRIVE = ["event", "history", "conversation", "message", "project", "resource", "customer"];
const companyDay = new Intl.DateTimeFormat("en", { timeZone: ZONE });

async function checkDevice(world, device) {
  const { truth } = world;
  const fresh = await Device.signedIn(world, device.user);
  const [held, downloaded] = [await device.contents(), await fresh.contents()];
  await fresh.close();
  const user = truth.get("user", device.user.id);
  const report = (what) => world.report("divergence", `${user.role} ${user.id} ${what}`);

  if (device.replica.status.pending > 0) report("still has changes waiting");
  for (const key of new Set([...held.keys(), ...downloaded.keys()]))
    if (!isDeepStrictEqual(held.get(key), downloaded.get(key)))
      report(`holds ${key} as ${JSON.stringify(held.get(key))}, not ${JSON.stringify(downloaded.get(key))}`);
  for (const entity of MUST_ARRIVE)
    for (const { id } of truth.all(entity))
      if (maySee(truth, user, entity, id) && !held.has(`${entity}/${id}`)) report(`lacks ${entity} ${id}`);
}

function checkReservations(world, events) {
  const reserving = events.filter(({ type }) => type === "appointment" || type === "booking");
  for (const id of world.resourceIds) {
    const turns = reserving
      .filter(({ resourceIds }) => resourceIds.includes(id))
      .sort((one, other) => one.start.localeCompare(other.start));
    for (const [index, next] of turns.slice(1).entries())
      if (next.start < turns[index].end) world.report("double booking", `${turns[index].id} and ${next.id}`);
  }
}

function checkHours(world, events) {
  const totals = new Map();
  for (const { assigneeIds, start, hours } of events.filter(({ type }) => type === "hours")) {
    const key = `${assigneeIds[0]} on ${companyDay.format(new Date(start))}`;
    totals.set(key, (totals.get(key) ?? 0) + hours);
  }
  for (const [key, total] of totals) if (total > 24) world.report("long day", `${key} has ${total} hours`);
}

const wordsIn = (value) => new Set(JSON.stringify(value).match(/\w+-\d+x/g));

async function checkTypedText(world) {
  const { truth } = world;
  const onServer = wordsIn(["event", "history", "message"].map((entity) => truth.all(entity)));
  const setAside = new Map();
  for (const device of world.devices) setAside.set(device, wordsIn(await device.replica.refusals()));
  for (const { word, entity, id, device } of world.typed)
    if (!onServer.has(word) && !setAside.get(device).has(word) && !truth.deletedIds.has(id))
      world.report("lost text", `${word}, typed by ${device.user.id} into ${entity} ${id}`);
}

function checkAppliedOnce(world) {
  const { truth } = world;
  const written = [
    ...truth.all("history").flatMap(({ changes }) => [changes.notes?.to, changes.title?.to]),
    ...truth.all("message").map(({ conversationId, number }) => `message ${number} of ${conversationId}`),
  ];
  const seen = new Set();
  for (const word of written.filter(Boolean)) {
    if (seen.has(word)) world.report("applied twice", word);
    seen.add(word);
  }
}

export function checkRules(world) {
  const events = world.truth.all("event").filter(({ status }) => status !== "cancelled");
  checkReservations(world, events);
  checkHours(world, events);
}

export async function checkPromises(world) {
  for (const device of world.devices) await checkDevice(world, device);
  checkRules(world);
  checkAppliedOnce(world);
  await checkTypedText(world);
}
