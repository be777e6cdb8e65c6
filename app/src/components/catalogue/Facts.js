import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useRecord from "../../hooks/store/useRecord";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import CustomValueRows from "../events/CustomValueRows";

/** A card of icon rows, without those that have no value, and then the record's custom fields. */
export default function Facts({ rows, owner, record }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const { data: customer } = useRecord("customer", record.customerId);
  const customerRow = customer && {
    icon: "business-outline",
    label: t("kinds.customer"),
    value: customer.name,
    detail: customer.address,
    onPress: () => navigation.navigate("CustomerDetail", { id: customer.id }),
  };
  const filled = [...rows, customerRow].filter((row) => row?.value);
  if (filled.length + Object.keys(record.customValues ?? {}).length === 0) return null;
  return (
    <Card padded={false}>
      {filled.map((row, index) => (
        <IconRow key={row.label} divider={index > 0} {...row} />
      ))}
      {owner ? <CustomValueRows owner={owner} values={record.customValues} /> : null}
    </Card>
  );
}
