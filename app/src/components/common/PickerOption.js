import { memo } from "react";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Chip from "./Chip";
import Icon from "./Icon";
import Touchable from "./Touchable";

const MARKS = {
  checkbox: { on: "checkbox", off: "square-outline" },
  radio: { on: "checkmark-circle", off: "ellipse-outline" },
};

function PickerOption({ option, selected, multiple, onChoose }) {
  const styles = useStyles();
  const role = multiple ? "checkbox" : "radio";
  const { label, detail, chip, disabled } = option;
  return (
    <Touchable
      role={role}
      label={[label, detail, chip?.text].filter(Boolean).join(", ")}
      aria-checked={selected}
      // What is already chosen can always be taken off, even if it could not be chosen now.
      disabled={disabled && !selected}
      onPress={() => onChoose(option)}
      style={[styles.row, selected && styles.selected]}
    >
      <Icon name={MARKS[role][selected ? "on" : "off"]} size={22} tone={selected ? "accent" : "muted"} />
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {chip ? <Chip label={chip.text} tone={chip.tone} style={styles.chip} /> : null}
    </Touchable>
  );
}

export default memo(PickerOption);

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.accentWash },
  texts: { flex: 1 },
  chip: { alignSelf: "center", maxWidth: "48%" },
}));
