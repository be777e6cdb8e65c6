import { isCustomer } from "@fieldplan/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import EmptyState from "../common/EmptyState";
import PickerField from "../common/PickerField";
import CustomerEvents from "./CustomerEvents";

const { compare } = new Intl.Collator();

/** One customer's events. A customer gets no picker, because theirs is the only one. */
export default function CustomerView({ customerId, day, onCustomerChange }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const { user } = useViewer();
  const { data: customers } = useRecords("customer");
  const options = useMemo(
    () =>
      customers
        .map(({ id, name, address }) => ({ id, label: name, detail: address }))
        .sort((a, b) => compare(a.label, b.label)),
    [customers],
  );
  return (
    <>
      {isCustomer(user) ? null : (
        <View style={styles.picker}>
          <PickerField
            label={t("customer.label")}
            options={options}
            value={customerId}
            onChange={onCustomerChange}
          />
        </View>
      )}
      {customerId ? (
        <CustomerEvents key={`${customerId} ${day}`} customerId={customerId} day={day} />
      ) : (
        <EmptyState icon="business-outline" title={t("customer.choose")} text={t("customer.chooseHint")} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  picker: {
    width: "100%",
    maxWidth: size.content,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
}));
