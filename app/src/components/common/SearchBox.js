import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function SearchBox({ label, placeholder, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const name = label ?? t("search");
  return (
    <TextField
      pill
      hideLabel
      role="searchbox"
      icon="search"
      label={name}
      placeholder={placeholder ?? name}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      boxStyle={styles.box}
      right={
        value ? (
          <IconButton
            icon="close-circle"
            size={18}
            tone="muted"
            label={t("clearSearch")}
            onPress={() => onChange("")}
          />
        ) : null
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: 46 } });
