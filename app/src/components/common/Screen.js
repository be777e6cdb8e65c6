import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import Header from "./Header";
import { CoveredEdges, useScreenEdges } from "./ScreenEdges";

const ALL_COVERED = { top: 0, bottom: 0, left: 0, right: 0 };

/**
 * A header (from `title` and the other props of Header, or `header`), a body and a footer.
 * The body scrolls, with gutters; `scroll={false}` gives a bare one for lists, grids and split views.
 */
export default function Screen({
  header,
  top,
  scroll = true,
  padded = scroll,
  fullWidth = !scroll,
  footer,
  fab,
  scrollRef,
  contentStyle,
  testID,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const edges = useScreenEdges();
  const heading = header ?? (headerProps.title == null ? null : <Header {...headerProps} />);
  const content = [padded && styles.padded, !fullWidth && styles.column, contentStyle];
  const clearance = {
    paddingTop: heading ? 0 : edges.top,
    paddingBottom: footer ? 0 : edges.bottom,
    paddingLeft: edges.left,
    paddingRight: edges.right,
  };
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      enabled={Platform.OS !== "web"}
      style={styles.screen}
    >
      {heading}
      <View style={[styles.fill, clearance]}>
        <CoveredEdges value={ALL_COVERED}>
          {top}
          <View style={styles.fill}>
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                tabIndex={Platform.OS === "web" ? 0 : undefined}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.grow, content, fab && styles.underFab]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, content]}>{children}</View>
            )}
            {fab}
          </View>
        </CoveredEdges>
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: edges.bottom }]}>
          <View style={[styles.footerContent, !fullWidth && styles.column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { padding: space.gutter, gap: space.md },
  column: { width: "100%", maxWidth: size.content, alignSelf: "center" },
  underFab: { paddingBottom: 88 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
}));
