import Svg, { Circle, Path, Rect } from "react-native-svg";
import useTheme from "../../assets/theme/useTheme";

/** A calendar leaf with a map pin on it. */
export default function Logo({ size = 72 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.brand} />
      <Rect x={22} y={25} width={56} height={54} rx={11} fill={colors.onHero} />
      <Path d="M37 20v10M63 20v10" stroke={colors.onHero} strokeWidth={7} strokeLinecap="round" />
      <Path d="M50 72c-8-8-13-14-13-21a13 13 0 0 1 26 0c0 7-5 13-13 21z" fill={colors.brand} />
      <Circle cx={50} cy={51} r={5} fill={colors.onHero} />
    </Svg>
  );
}
