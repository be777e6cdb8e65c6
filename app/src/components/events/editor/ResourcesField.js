import AvailabilityField from "../../planning/AvailabilityField";
import WayOut from "../../planning/WayOut";
import fieldProps from "./fieldProps";

export default function ResourcesField({ form }) {
  const job = { ...form.values, id: form.id };
  return (
    <>
      <AvailabilityField
        {...fieldProps(form, "resourceIds")}
        multiple
        field="resourceIds"
        entity="resource"
        onCreated={({ id }) => form.set({ resourceIds: [...job.resourceIds, id] })}
        job={job}
      />
      <WayOut job={job} problems={form.problems} onFix={form.set} />
    </>
  );
}
