export const byLabel = (a, b) => a.label.localeCompare(b.label);

export const optionsOf = (records, field = "name") =>
  records.map((record) => ({ id: record.id, label: record[field] })).sort(byLabel);

/** Options for fixed values, which are named under the i18next key `prefix`. */
export const namedOptions = (t, prefix, ids) => ids.map((id) => ({ id, label: t(`${prefix}.${id}`) }));
