import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import useTheme from "../../assets/theme/useTheme";
import Button from "./Button";
import FieldButton from "./FieldButton";
import Sheet from "./Sheet";

const FIRST_OFFER = "09:00";

// The pickers deal in instants. Holding them in UTC keeps the phone's zone and its clock changes out.
const PICKER = { mode: "time", timeZoneName: "UTC" };
const toInstant = (time) => new Date(`2000-01-01T${time}:00Z`);
const toTime = (instant) => instant.toISOString().slice(11, 16);

export default function TimeInput({ label, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [spun, setSpun] = useState(null);

  const open = () => {
    const time = value || FIRST_OFFER;
    if (Platform.OS !== "android") return setSpun(time);
    DateTimePickerAndroid.open({
      ...PICKER,
      is24Hour: true,
      value: toInstant(time),
      onValueChange: (_, instant) => onChange(toTime(instant)),
    });
  };
  const accept = () => {
    onChange(spun);
    setSpun(null);
  };
  return (
    <>
      <FieldButton label={label} text={value} icon="time-outline" onPress={open} {...rest} />
      {spun ? (
        <Sheet
          title={label}
          draggable={false}
          onClose={() => setSpun(null)}
          footer={<Button label={t("done")} onPress={accept} />}
        >
          <DateTimePicker
            {...PICKER}
            display="spinner"
            themeVariant={scheme}
            value={toInstant(spun)}
            onValueChange={(_, instant) => setSpun(toTime(instant))}
            style={styles.wheels}
          />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
