import { useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import themedStyles from "../../assets/theme/themedStyles";
import FieldButton from "./FieldButton";
import PickerOption from "./PickerOption";

// The library's own trigger and rows have no roles, so it places the menu and ours are drawn instead.
const LIST_PROPS = {
  CellRendererComponent: ({ item, onLayout }) => (
    <View onLayout={onLayout}>
      <PickerOption option={item.option} selected={item.selected} onChoose={item.onChoose} />
    </View>
  ),
};

export default function ChoiceInput({ options, chosen, onChange, ...rest }) {
  const styles = useStyles();
  const menu = useRef(null);
  const open = () => {
    Keyboard.dismiss();
    menu.current.open();
  };
  const onChoose = ({ id }) => {
    menu.current.close();
    onChange(id);
  };
  return (
    <View>
      <Dropdown
        ref={menu}
        data={options.map((option) => ({ ...option, option, selected: option === chosen, onChoose }))}
        labelField="label"
        valueField="id"
        placeholder=""
        autoScroll={false}
        inverted={false}
        flatListProps={LIST_PROPS}
        style={StyleSheet.absoluteFill}
        containerStyle={styles.menu}
      />
      <FieldButton text={chosen?.label} onPress={open} {...rest} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadows }) => ({
  menu: {
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    overflow: "hidden",
  },
}));
