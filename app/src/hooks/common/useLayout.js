import { useWindowDimensions } from "react-native";
import { size } from "../../assets/theme/metrics";

export default function useLayout() {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= size.wide, width, height };
}
