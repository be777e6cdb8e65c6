import { labelOf } from "@fieldplan/domain";

/** Records as a picker's options, by name. `describe` adds a `detail` or a `chip`. */
export default function pickerOptions(records, describe) {
  return records
    .map((record) => ({ id: record.id, label: labelOf(record), ...describe?.(record) }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
