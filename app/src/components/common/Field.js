import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";

/** The frame of every input: its label above, and its error or hint below. */
export default function Field({ label, error, hint, noteId, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText id={noteId} role="alert" aria-live="polite" variant="label" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText id={noteId} variant="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({ field: { gap: 6 } }));
