import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, Text } from "react-native";
import { isDesk } from "../../helpers/messages/desk";
import { textPieces } from "../../helpers/messages/textPieces";
import { showToast } from "../../helpers/toast";
import AppText from "../common/AppText";

export default function TappableText({ text, tone }) {
  const { t } = useTranslation("messages");
  const pieces = useMemo(() => textPieces(text), [text]);
  const open = (href) =>
    Linking.openURL(href).catch(() => showToast({ tone: "warning", text: t("thread.cannotOpen") }));
  return (
    <AppText tone={tone} selectable={isDesk} style={styles.text}>
      {pieces.map(({ text: piece, href }, index) =>
        href ? (
          <Text key={index} role="link" onPress={() => open(href)} style={styles.link}>
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 21 },
  link: { textDecorationLine: "underline" },
});
