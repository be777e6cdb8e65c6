import Ionicons from "@expo/vector-icons/Ionicons";
import toneColor from "../../assets/theme/toneColor";
import useTheme from "../../assets/theme/useTheme";

/** Decoration only: the control or the text beside it carries the meaning. */
export default function Icon({ name, size = 20, tone = "secondary", color, style }) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor(theme, tone)} style={style} />
  );
}
