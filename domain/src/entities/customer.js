import { AUDIENCE } from "../audiences.js";
import * as kind from "../fieldKinds.js";
import { LIMITS } from "../limits.js";
import { isPlanner } from "../roles.js";
import { PLACE_FIELDS, clearStaleCoordinates, defineEntity, onlyIf, refuseWhileNamed } from "./define.js";

export const customer = defineEntity({
  name: "customer",
  fields: {
    name: [kind.line()],
    reference: [kind.line(), ""],
    address: [kind.line(LIMITS.address), ""],
    lat: [kind.place.lat, null],
    lng: [kind.place.lng, null],
    phone: [kind.line(), ""],
  },
  groups: [PLACE_FIELDS],
  settle: (record, { before }) => clearStaleCoordinates(record, before),
  authorize: onlyIf(isPlanner),
  authorizeDelete: onlyIf(isPlanner),
  checkDelete: refuseWhileNamed,
  shareable: true,
  audiences: (record) => [AUDIENCE.staff, AUDIENCE.customer(record.id)],
});
