import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useLayout from "../../hooks/common/useLayout";
import AppText from "./AppText";
import BottomPanel from "./BottomPanel";
import DialogFrame from "./DialogFrame";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import SheetBody from "./SheetBody";

/**
 * A bottom sheet on a phone and a centred dialog on a wide screen. Its body is `children`, which scroll,
 * or `list`, the props of a FlatList. `top` and `footer` frame the body. `onClose` may leave it open.
 */
export default function Sheet({ visible = true, ...rest }) {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  top,
  list,
  tall = Boolean(list),
  footer,
  padded = true,
  draggable = true,
  children,
}) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const styles = useStyles();
  const parts = {
    list,
    tall,
    header: (
      <View style={styles.header}>
        {isWide ? null : <View style={styles.grip} />}
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText role="heading" aria-level={2} variant="header" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          </View>
          <IconButton icon="close" label={t("close")} onPress={() => onClose()} />
        </View>
        {top ? <View style={styles.top}>{top}</View> : null}
      </View>
    ),
    body: <View style={padded ? styles.padded : styles.bare}>{children}</View>,
    footer: footer ? <View style={styles.footer}>{footer}</View> : null,
  };
  return (
    <Overlay label={title} onClose={() => onClose()}>
      {isWide ? (
        <DialogFrame onClose={onClose} style={tall && styles.tallDialog}>
          <SheetBody {...parts} />
        </DialogFrame>
      ) : (
        <BottomPanel onClose={onClose} draggable={draggable} {...parts} />
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  header: {
    paddingTop: 6,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: 6,
    paddingVertical: space.xs,
  },
  titles: { flex: 1 },
  top: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.xs },
  padded: { padding: space.gutter, paddingTop: space.xs, gap: space.md },
  bare: { paddingBottom: space.sm },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tallDialog: { height: 640 },
}));
