import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Button from "./Button";
import DialogFrame from "./DialogFrame";
import Overlay from "./Overlay";
import TextField from "./TextField";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  input,
  onAnswer,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(input?.value ?? "");
  const [tried, setTried] = useState(false);
  const typed = text.trim();

  const decline = () => onAnswer(false);
  const declineUnlessTyped = () => typed || decline();
  const accept = () => {
    if (!input) onAnswer(true);
    else if (typed) onAnswer(typed);
    else setTried(true);
  };
  return (
    <Overlay label={title} onClose={decline}>
      <DialogFrame onClose={declineUnlessTyped} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} variant="header">
            {title}
          </AppText>
          {message ? <AppText tone="secondary">{message}</AppText> : null}
          {input ? (
            <TextField
              {...input}
              value={text}
              onChange={setText}
              onSubmitEditing={accept}
              error={tried && !typed ? t("required") : null}
            />
          ) : null}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t("cancel")}
              onPress={decline}
              style={styles.button}
            />
            <Button
              variant={danger ? "danger" : "primary"}
              label={confirmLabel ?? t("confirm")}
              onPress={accept}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </DialogFrame>
    </Overlay>
  );
}

const useStyles = themedStyles(({ space }) => ({
  dialog: { maxWidth: 420 },
  content: { padding: space.lg, gap: space.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
}));
