import { FlatList } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";

/** A long list of cards in a page's column. It takes FlatList's props, and leaves room for a Fab. */
export default function CardList(props) {
  const styles = useStyles();
  return <FlatList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />;
}

const useStyles = themedStyles(({ space, size }) => ({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: size.content,
    alignSelf: "center",
    padding: space.gutter,
    paddingBottom: 88,
    gap: space.sm,
  },
}));
