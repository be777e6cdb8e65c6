import {
  PROJECT_STATUSES,
  RESOURCE_KINDS,
  RESOURCE_STATUSES,
  editableProjectFields,
} from "@fieldplan/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import ChoiceField from "../common/ChoiceField";
import DateField from "../common/DateField";
import NumberField from "../common/NumberField";
import PickerField from "../common/PickerField";
import TextField from "../common/TextField";
import CustomFields from "../events/CustomFields";

const FIELDS = {
  resource: [
    "name",
    "kind",
    "reference",
    "serial",
    "location",
    "customerId",
    "status",
    "nextServiceOn",
    "customValues",
  ],
  project: ["name", "reference", "customerId", "status", "plannedHours", "description", "customValues"],
  customer: ["name", "reference", "address", "phone"],
};
const STATUSES = { resource: RESOURCE_STATUSES, project: PROJECT_STATUSES };
const TEXT_PROPS = {
  description: { multiline: true },
  phone: { keyboardType: "phone-pad" },
  serial: { autoCapitalize: "characters", autoCorrect: false },
};

function CustomerPicker(props) {
  const { data } = useRecords("customer");
  const options = useMemo(
    () =>
      data
        .map(({ id, name, address }) => ({ id, label: name, detail: address }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    [data],
  );
  return <PickerField clearable options={options} {...props} />;
}

/** The fields of a resource, a project or a customer that this user may change, for `useRecordForm`. */
export default function RecordFields({ entity, form }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const { user } = useViewer();
  const editable = entity === "project" ? editableProjectFields(user, form.record) : FIELDS[entity];
  const choices = (ids, prefix) => ids.map((id) => ({ id, label: t(`${prefix}.${id}`) }));

  function inputOf(name) {
    if (name === "customValues")
      return (
        <CustomFields
          key={name}
          owner={entity}
          values={form.values.customValues}
          errors={form.errors}
          onChange={(values) => form.set(name, values)}
        />
      );
    const props = { label: t(`fields.${name}`), ...form.field(name) };
    switch (name) {
      case "kind":
        return <ChoiceField key={name} {...props} options={choices(RESOURCE_KINDS, "kinds")} />;
      case "status":
        return <ChoiceField key={name} {...props} options={choices(STATUSES[entity], "status")} />;
      case "customerId":
        return (
          <CustomerPicker
            key={name}
            {...props}
            hint={entity === "resource" ? t("fields.installedHint") : null}
          />
        );
      case "nextServiceOn":
        return <DateField key={name} clearable {...props} />;
      case "plannedHours":
        return <NumberField key={name} {...props} />;
      default:
        return <TextField key={name} {...props} {...TEXT_PROPS[name]} />;
    }
  }

  return (
    <View style={styles.fields}>{FIELDS[entity].filter((name) => editable.includes(name)).map(inputOf)}</View>
  );
}

const useStyles = themedStyles(({ space }) => ({ fields: { gap: space.gutter } }));
