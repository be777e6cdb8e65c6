import { isCancelled } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import useEventSummary from "../../hooks/schedule/useEventSummary";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

const LINE_HEIGHT = 12;

/** Lays one line of text down a block of this height, where across it only two letters would fit. */
const downwards = (height) => ({
  position: "absolute",
  top: 2,
  left: LINE_HEIGHT + 3,
  width: height - 6,
  maxWidth: height,
  transformOrigin: "left top",
  transform: [{ rotate: "90deg" }],
});

/**
 * An event on the week's grid, with up to `lines` lines of its title. `roomy` adds its time, and
 * `narrowHeight` is the height of a block that is too narrow for words.
 */
export default function WeekBlock({ event, lines = 1, roomy, narrowHeight, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { title, when, marks, label } = useEventSummary(event);
  const { text, background, solid } = tones[isCancelled(event) ? "neutral" : event.type];
  const mark = marks.find(({ icon }) => icon);
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate("EventDetail", { id: event.id })}
      style={[
        styles.block,
        roomy && styles.roomy,
        { backgroundColor: background, borderLeftColor: solid },
        style,
      ]}
    >
      <AppText
        variant="chip"
        color={text}
        numberOfLines={narrowHeight ? 1 : lines}
        maxFontSizeMultiplier={1.3}
        style={[
          !roomy && styles.small,
          narrowHeight && downwards(narrowHeight),
          isCancelled(event) && styles.struck,
        ]}
      >
        {mark ? <Icon name={mark.icon} size={11} color={text} /> : null}
        {mark ? ` ${title}` : title}
      </AppText>
      {roomy && lines > 1 ? (
        <AppText variant="caption" color={text} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {when}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, fonts, space }) => ({
  block: {
    minHeight: 26,
    padding: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.card,
    borderLeftWidth: 2,
    overflow: "hidden",
  },
  roomy: { paddingHorizontal: space.xs, borderLeftWidth: 3 },
  small: { fontSize: 10, lineHeight: LINE_HEIGHT, fontFamily: fonts.semibold },
  struck: { textDecorationLine: "line-through" },
}));
