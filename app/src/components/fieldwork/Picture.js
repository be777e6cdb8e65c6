import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import usePictureUri from "../../hooks/fieldwork/usePictureUri";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

/** A photo or a signature, or a note that it has not reached this device. */
export default function Picture({ attachment, label, fit = "contain", style }) {
  const { t } = useTranslation("fieldwork");
  const styles = useStyles();
  const uri = usePictureUri(attachment);
  if (uri) return <Image source={{ uri }} alt={label} resizeMode={fit} resizeMethod="resize" style={style} />;
  return (
    <View style={[style, styles.missing]}>
      {attachment.file ? null : (
        <>
          <Icon name="cloud-download-outline" tone="muted" />
          <AppText variant="caption" align="center">
            {t("photos.notHere")}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  missing: {
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
    backgroundColor: colors.track,
  },
}));
