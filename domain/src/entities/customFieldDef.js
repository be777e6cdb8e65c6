import { AUDIENCE } from "../audiences.js";
import { CUSTOM_KINDS } from "../customValues.js";
import { EVENT_TYPES } from "../events/kinds.js";
import * as kind from "../fieldKinds.js";
import { invalid, problem } from "../problems.js";
import { isAdmin } from "../roles.js";
import { defineEntity, onlyIf } from "./define.js";

export const CUSTOM_FIELD_OWNERS = [...EVENT_TYPES, "resource", "project"];

export const customFieldDef = defineEntity({
  name: "customFieldDef",
  fields: {
    eventType: [kind.oneOf(CUSTOM_FIELD_OWNERS)],
    key: [kind.customKey],
    label: [kind.line()],
    kind: [kind.oneOf(CUSTOM_KINDS)],
    required: [kind.flag, false],
    options: [kind.tags, []],
    archived: [kind.flag, false],
    shared: [kind.flag, false],
    position: [kind.wholeNumber(0, 100_000), 0],
  },
  derived: { requiredSince: null },
  fixed: ["eventType", "key", "kind"],

  // Work that was queued before a field became required must still sync.
  settle(record, { before, now }) {
    const binds = record.required && !record.archived;
    record.requiredSince = binds ? (before?.requiredSince ?? now) : null;
  },
  authorize: onlyIf(isAdmin),
  authorizeDelete: onlyIf(isAdmin),
  check({ record, directory }) {
    const problems = [];
    if (directory.fieldDefsOf(record.eventType).some(({ id, key }) => key === record.key && id !== record.id))
      problems.push(invalid("key", "key_taken"));
    if (record.kind === "choice" && record.options.length === 0)
      problems.push(invalid("options", "options_required"));
    return problems;
  },
  // Values outlive their field, so it is archived instead.
  checkDelete: ({ before }) => [problem("in_use", { values: { name: before.label } })],

  audiences: ({ shared }) => (shared ? [AUDIENCE.everyone] : [AUDIENCE.staff, AUDIENCE.role("partner")]),
});
