export const ROLES = ["employee", "lead", "customer", "partner", "admin"];

export const isAdmin = (user) => user?.role === "admin";
export const isCustomer = (user) => user?.role === "customer";
export const isPartner = (user) => user?.role === "partner";
export const isPlanner = (user) => user?.role === "lead" || isAdmin(user);
export const isStaff = (user) => user?.role === "employee" || isPlanner(user);
export const isOutsider = (user) => isCustomer(user) || isPartner(user);
export const isAssignable = (user) => user?.active !== false && (isStaff(user) || isPartner(user));

/** A team means nothing on a customer or a partner. */
export const teamIdOf = (user) => (isStaff(user) && user.teamId) || null;
