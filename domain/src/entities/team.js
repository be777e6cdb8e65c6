import { AUDIENCE } from "../audiences.js";
import * as kind from "../fieldKinds.js";
import { invalid } from "../problems.js";
import { isAdmin, isPlanner } from "../roles.js";
import { defineEntity, onlyIf, refuseWhileNamed } from "./define.js";

export const team = defineEntity({
  name: "team",
  fields: { name: [kind.line()], leadId: [kind.optionalId, null] },
  references: { leadId: "user" },
  authorize: onlyIf(isAdmin),
  authorizeDelete: onlyIf(isAdmin),
  check({ record, changed, directory }) {
    const lead = changed("leadId") && directory.users.get(record.leadId);
    return lead && !isPlanner(lead) ? [invalid("leadId", "not_a_lead", { name: lead.displayName })] : [];
  },
  checkDelete: refuseWhileNamed,
  audiences: () => [AUDIENCE.staff],
});
