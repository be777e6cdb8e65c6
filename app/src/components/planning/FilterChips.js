import { ScrollView, StyleSheet } from "react-native";
import Chip from "../common/Chip";

/** `groups` maps a key to its options, and `value` maps it to the one that is on, if any. */
export default function FilterChips({ groups, value, onChange }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {Object.entries(groups).flatMap(([key, options]) =>
        options.map(({ id, label }) => (
          <Chip
            key={`${key}:${id}`}
            label={label}
            selected={value[key] === id}
            onPress={() => onChange({ ...value, [key]: value[key] === id ? null : id })}
          />
        )),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 }, chips: { gap: 6 } });
