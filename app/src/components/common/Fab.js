import themedStyles from "../../assets/theme/themedStyles";
import IconButton from "./IconButton";

/** The screen's main action. Give it to Screen as `fab`; a list beneath needs 88 of padding at its foot. */
export default function Fab({ icon = "add", style, ...rest }) {
  const styles = useStyles();
  return <IconButton filled icon={icon} size={28} style={[styles.fab, style]} {...rest} />;
}

const useStyles = themedStyles(({ space, shadows }) => ({
  fab: {
    position: "absolute",
    right: space.gutter,
    bottom: space.gutter,
    width: 56,
    height: 56,
    boxShadow: shadows.floating,
  },
}));
