import { StyleSheet, View } from "react-native";
import useTheme from "../../assets/theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";

const TONES = ["accent", "info", "violet", "teal", "pink", "indigo", "warning"];

function initialsOf(name) {
  const letters = name
    .split(/\s+/)
    .filter(Boolean)
    .map(([first]) => first);
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

const toneOf = (name) =>
  TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];

export default function Avatar({ name = "", icon, tone = toneOf(name), size = 40, style }) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: background },
        style,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={text} />
      ) : (
        <AppText
          variant="title"
          color={text}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
        >
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: "center", justifyContent: "center" } });
