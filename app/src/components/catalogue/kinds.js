export const ROUTES = {
  resource: { detail: "ResourceDetail", editor: "ResourceEditor" },
  project: { detail: "ProjectDetail", editor: "ProjectEditor" },
  customer: { detail: "CustomerDetail", editor: "CustomerEditor" },
};

/** The kinds that people browse by, in the order that they are shown. */
export const GROUPS = {
  equipment: { entity: "resource", icon: "construct-outline", tone: "accent" },
  vehicle: { entity: "resource", icon: "car-outline", tone: "info" },
  room: { entity: "resource", icon: "easel-outline", tone: "teal" },
  project: { entity: "project", icon: "folder-open-outline", tone: "violet" },
  customer: { entity: "customer", icon: "business-outline", tone: "indigo" },
};

export const STATUS_TONES = {
  available: "success",
  maintenance: "warning",
  retired: "neutral",
  planned: "info",
  active: "success",
  closed: "neutral",
};

export const groupOf = (entity, record) => (entity === "resource" ? record.kind : entity);
