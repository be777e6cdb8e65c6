import { useMemo } from "react";
import useRecords from "../../../hooks/store/useRecords";
import CreatablePicker from "../../catalogue/CreatablePicker";
import TextField from "../../common/TextField";
import fieldProps from "./fieldProps";
import pickerOptions from "./pickerOptions";

/** The options of an entity that are the customer's or nobody's, and the one that is chosen in any case. */
function useOptionsFor(customerId, records, chosenId, isInUse) {
  return useMemo(() => {
    const fits = (record) =>
      isInUse(record) && (!customerId || !record.customerId || record.customerId === customerId);
    return pickerOptions(
      records.filter((record) => record.id === chosenId || fits(record)),
      ({ reference }) => ({ detail: reference }),
    );
  }, [customerId, records, chosenId, isInUse]);
}

const isOpenProject = ({ status }) => status !== "closed";
const isServiceable = ({ kind, status }) => kind !== "room" && status !== "retired";

export default function PlaceFields({ form }) {
  const { values } = form;
  const customers = useRecords("customer");
  const projects = useRecords("project");
  const resources = useRecords("resource");
  const customerOptions = useMemo(
    () => pickerOptions(customers.data, ({ address }) => ({ detail: address })),
    [customers.data],
  );
  const projectOptions = useOptionsFor(values.customerId, projects.data, values.projectId, isOpenProject);
  const unitOptions = useOptionsFor(values.customerId, resources.data, values.equipmentId, isServiceable);

  /** The customer brings their address, unless another one was typed. */
  function withCustomer(customerId, customer = customers.byId.get(customerId)) {
    const isTyped = values.address && values.address !== customers.byId.get(values.customerId)?.address;
    if (isTyped || !form.shows("address")) return { customerId };
    return {
      customerId,
      address: customer?.address || null,
      lat: customer?.lat ?? null,
      lng: customer?.lng ?? null,
    };
  }
  const choose = (field, records) => (id) => {
    const ownerId = !values.customerId && form.shows("customerId") && records.byId.get(id)?.customerId;
    form.set({ [field]: id, ...(ownerId && withCustomer(ownerId)) });
  };

  return (
    <>
      {form.shows("customerId") ? (
        <CreatablePicker
          {...fieldProps(form, "customerId")}
          entity="customer"
          onCreated={(customer) => form.set(withCustomer(customer.id, customer))}
          clearable
          options={customerOptions}
          onChange={(id) => form.set(withCustomer(id))}
        />
      ) : null}
      {form.shows("projectId") && (projects.data.length > 0 || form.shows("customerId")) ? (
        <CreatablePicker
          {...fieldProps(form, "projectId")}
          entity="project"
          preset={{ customerId: values.customerId }}
          onCreated={({ id }) => form.set({ projectId: id })}
          clearable
          options={projectOptions}
          onChange={choose("projectId", projects)}
        />
      ) : null}
      {form.shows("equipmentId") && (unitOptions.length > 0 || form.shows("customerId")) ? (
        <CreatablePicker
          {...fieldProps(form, "equipmentId")}
          entity="resource"
          preset={{ customerId: values.customerId }}
          onCreated={({ id }) => form.set({ equipmentId: id })}
          clearable
          options={unitOptions}
          onChange={choose("equipmentId", resources)}
        />
      ) : null}
      {form.shows("address") ? (
        <TextField
          {...fieldProps(form, "address")}
          value={values.address ?? ""}
          onChange={(address) => form.set({ address: address || null, lat: null, lng: null })}
        />
      ) : null}
    </>
  );
}
