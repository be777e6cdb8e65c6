import { Text } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import toneColor from "../../assets/theme/toneColor";

export default function AppText({ variant = "body", tone, color, weight, align, style, ...rest }) {
  const theme = useTheme();
  const styles = useStyles();
  const ink = color ?? toneColor(theme, tone ?? (variant === "caption" ? "muted" : "default"));
  return (
    <Text
      style={[
        styles[variant],
        { color: ink },
        weight && { fontFamily: theme.fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ type }) => ({ ...type }));
