import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "./Chip";
import IconButton from "./IconButton";
import TextField from "./TextField";

const MOST_SUGGESTIONS = 8;

const sameTag = (one) => (other) => one.toLowerCase() === other.toLowerCase();

/** A list of strings. Typed text is added on Enter and on leaving the field, so a save never drops it. */
export default function TagsField({ label, value, onChange, suggestions = [], disabled, style, ...rest }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const tags = value ?? [];
  const typed = text.trim();
  const offered = suggestions.filter(
    (tag) => !tags.some(sameTag(tag)) && tag.toLowerCase().includes(typed.toLowerCase()),
  );

  const add = (tag) => {
    setText("");
    if (tag && !tags.some(sameTag(tag))) onChange([...tags, suggestions.find(sameTag(tag)) ?? tag]);
  };
  return (
    <View style={style}>
      <TextField
        label={label}
        value={text}
        onChange={setText}
        disabled={disabled}
        blurOnSubmit={false}
        onSubmitEditing={() => add(typed)}
        onBlur={() => add(typed)}
        right={
          typed ? (
            <IconButton
              icon="add-circle"
              tone="accent"
              label={t("addNamed", { name: typed })}
              onPress={() => add(typed)}
            />
          ) : null
        }
        {...rest}
      />
      {/* Keeping the focus in the input stops a click on a suggestion from adding the half-typed text. */}
      <View style={styles.chips} onMouseDown={(event) => event.preventDefault()}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            tone="accent"
            trailingIcon="close"
            aria-label={t("removeNamed", { name: tag })}
            disabled={disabled}
            onPress={() => onChange(tags.filter((other) => other !== tag))}
          />
        ))}
        {(disabled ? [] : offered.slice(0, MOST_SUGGESTIONS)).map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon="add"
            aria-label={t("addNamed", { name: tag })}
            onPress={() => add(tag)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 } });
