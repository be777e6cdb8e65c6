import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";
import useControlStyles from "./useControlStyles";

/** An input's box that opens a chooser. It shows `children`, or else `text`, which names it either way. */
export default function FieldButton({
  label,
  text,
  placeholder,
  icon,
  error,
  disabled,
  onPress,
  onClear,
  children,
}) {
  const { t } = useTranslation();
  const control = useControlStyles();
  const styles = useStyles();
  const canClear = Boolean(onClear && text && !disabled);
  return (
    <View style={[control.box, error && control.invalid, disabled && control.disabled]}>
      <Touchable
        label={text ? t("withValue", { label, value: text }) : label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        {icon ? <Icon name={icon} size={18} tone="muted" /> : null}
        <View style={styles.value}>
          {children ?? (
            <AppText variant="input" tone={text ? "default" : "muted"} numberOfLines={2}>
              {text || (placeholder ?? t("choose"))}
            </AppText>
          )}
        </View>
        {icon || canClear || disabled ? null : <Icon name="chevron-down" size={18} tone="muted" />}
      </Touchable>
      {canClear ? (
        <IconButton
          icon="close-circle"
          size={18}
          tone="muted"
          label={t("clearNamed", { name: label })}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  value: { flex: 1 },
}));
