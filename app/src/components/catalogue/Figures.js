import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";

export default function Figures({ children }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
}));
