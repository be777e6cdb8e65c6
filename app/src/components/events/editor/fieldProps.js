import i18n from "../../../locales";

/** The props that tie an input to one field of the form. */
export default function fieldProps(form, field) {
  return {
    label: i18n.t(`events:fields.${field}`),
    value: form.values[field],
    onChange: (value) => form.set({ [field]: value }),
    error: form.errors[field],
    disabled: form.locks(field),
  };
}
