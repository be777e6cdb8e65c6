import { LIMITS } from "@fieldplan/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import paper from "../../assets/theme/paper";
import themedStyles from "../../assets/theme/themedStyles";
import base64Bytes from "../../helpers/fieldwork/base64Bytes";
import { problemText } from "../../helpers/problems";
import useLayout from "../../hooks/common/useLayout";
import useSlipLines from "../../hooks/fieldwork/useSlipLines";
import useReplica from "../../hooks/store/useReplica";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import TextField from "../common/TextField";
import SignaturePad from "./SignaturePad";

export default function SigningForm({ event: current, onSigned }) {
  const { t } = useTranslation("fieldwork");
  const styles = useStyles();
  const replica = useReplica();
  const { width, height } = useLayout();
  // The text must not change under the customer's pen when a sync brings the office's edit.
  const [event] = useState(current);
  const lines = useSlipLines(event);
  const pad = useRef(null);
  const [name, setName] = useState("");
  const [errors, setErrors] = useState({});
  const [busy, setBusy] = useState(false);

  async function confirm() {
    const drawing = await pad.current.read();
    const missing = {
      name: !name.trim() && t("signature.noName"),
      pad: !drawing && t("signature.noDrawing"),
    };
    setErrors(missing);
    if (missing.name || missing.pad) return;
    setBusy(true);
    const { problems } = await replica.media
      .sign(event, name.trim(), base64Bytes(drawing.split(",")[1]))
      .finally(() => setBusy(false));
    if (problems) setErrors({ pad: problemText(problems[0]) });
    else onSigned();
  }

  function draw() {
    Keyboard.dismiss();
    setErrors((shown) => ({ ...shown, pad: null }));
  }

  return (
    <View style={[styles.form, width > height && styles.sideBySide]}>
      <Card padded={false} style={styles.summary}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.lines}>
          <AppText variant="title">{event.title}</AppText>
          {lines.map(({ label, value }, index) => (
            <View key={index}>
              <AppText variant="caption">{label}</AppText>
              <AppText>{value}</AppText>
            </View>
          ))}
        </ScrollView>
      </Card>
      <View style={styles.signing}>
        <TextField
          label={t("signature.name")}
          value={name}
          onChange={(text) => {
            setName(text);
            setErrors({ ...errors, name: null });
          }}
          error={errors.name || undefined}
          maxLength={LIMITS.name}
          autoCapitalize="words"
          autoComplete="off"
        />
        <View style={styles.pad}>
          <SignaturePad ref={pad} label={t("signature.pad")} onDraw={draw} />
        </View>
        <AppText variant="caption" tone={errors.pad ? "danger" : "muted"} aria-live="polite">
          {errors.pad || t("signature.hint")}
        </AppText>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t("clear")}
            onPress={() => pad.current.clear()}
            style={styles.button}
          />
          <Button label={t("confirm")} busy={busy} onPress={confirm} style={styles.button} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  form: { flex: 1, gap: space.md, padding: space.gutter },
  sideBySide: { flexDirection: "row" },
  summary: { flex: 2 },
  lines: { padding: space.card, gap: space.sm },
  signing: { flex: 3, gap: space.sm },
  pad: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: paper.sheet,
  },
  buttons: { flexDirection: "row", gap: space.sm },
  button: { flex: 1 },
}));
