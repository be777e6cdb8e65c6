import { LIMITS } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { isDesk } from "../../helpers/messages/desk";
import useRecord from "../../hooks/store/useRecord";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";
import Quote from "./Quote";

export default function Composer({ inputRef, draft, onChange, onSend }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { data: quoted } = useRecord("message", draft.replyToId);
  const { length } = draft.body.trim();
  const excess = length - LIMITS.message;
  const canSend = length > 0 && excess <= 0;

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <View style={styles.composer}>
      {draft.replyToId ? (
        <View style={styles.row}>
          <View style={styles.fill}>{quoted ? <Quote message={quoted} /> : null}</View>
          <IconButton
            icon="close"
            label={t("composer.cancelReply")}
            onPress={() => onChange({ replyToId: null })}
          />
        </View>
      ) : null}
      <View style={styles.row}>
        <TextField
          ref={inputRef}
          multiline
          hideLabel
          label={t("composer.label")}
          placeholder={t("composer.label")}
          value={draft.body}
          onChange={(body) => onChange({ body })}
          onKeyPress={isDesk ? sendOnEnter : undefined}
          error={excess > 0 ? t("composer.tooLong", { count: excess }) : null}
          style={styles.fill}
          boxStyle={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          filled
          icon="send"
          size={18}
          label={t("composer.send")}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  fill: { flex: 1 },
  box: { minHeight: size.touch, borderRadius: size.touch / 2 },
  input: { minHeight: 0, maxHeight: 132, ...Platform.select({ web: { fieldSizing: "content" } }) },
}));
