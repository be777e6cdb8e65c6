// Who sees what, as set intersection: a record lists its audiences, a user belongs to some, and the user
// sees the record when the two meet. The server indexes records, and names socket rooms, by these strings.
import { isPlanner, teamIdOf } from "./roles.js";

export const AUDIENCE = {
  everyone: "everyone",
  staff: "staff",
  planners: "planners",
  role: (role) => `role:${role}`,
  serviceLog: "serviceLog",
  user: (id) => `user:${id}`,
  assignee: (id) => `assignee:${id}`,
  creator: (id) => `creator:${id}`,
  team: (id) => `team:${id}`,
  /** Teammates, who learn of leave only that the person is away. */
  away: (teamId) => `away:${teamId}`,
  lead: (teamId) => `lead:${teamId}`,
  project: (id) => `project:${id}`,
  customer: (id) => `customer:${id}`,
};

export const isAwayAudience = (audience) => audience.startsWith("away:");
export const isCustomerAudience = (audience) => audience.startsWith("customer:");

function audiencesByRole(user, directory, projectIds) {
  const teamId = teamIdOf(user);
  const ownAndTeam = [
    AUDIENCE.assignee(user.id),
    ...(teamId ? [AUDIENCE.team(teamId), AUDIENCE.away(teamId)] : []),
  ];
  switch (user.role) {
    case "admin":
      return [AUDIENCE.staff];
    case "lead":
      return [
        AUDIENCE.staff,
        ...ownAndTeam,
        ...directory.teamsLedBy(user).map(({ id }) => AUDIENCE.lead(id)),
      ];
    case "employee":
      return [
        AUDIENCE.staff,
        AUDIENCE.creator(user.id),
        ...ownAndTeam,
        ...(directory.company.shareServiceHistory ? [AUDIENCE.serviceLog] : []),
      ];
    case "partner":
      return [AUDIENCE.assignee(user.id), ...projectIds.map(AUDIENCE.project)];
    default:
      return [AUDIENCE.customer(user.customerId)];
  }
}

/** The audiences that a user belongs to, sorted. `projectIds` are the projects that list them as a member. */
export function audiencesOfUser(user, directory, projectIds = []) {
  return [
    AUDIENCE.everyone,
    AUDIENCE.role(user.role),
    AUDIENCE.user(user.id),
    ...(isPlanner(user) ? [AUDIENCE.planners] : []),
    ...audiencesByRole(user, directory, projectIds),
  ].sort();
}
