import BottomSheet, { BottomSheetFlatList, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import themedStyles from "../../assets/theme/themedStyles";
import InSheet from "./InSheet";
import Scrim from "./Scrim";
import SheetBody from "./SheetBody";

const TALL = ["94%"];
const HEADER_STICKS = [0];

export default function BottomPanel({ tall, draggable, onClose, ...parts }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const aboveHomeBar = { paddingBottom: insets.bottom };

  // The owner may keep the sheet, to ask about unsaved text. If it is still mounted, it comes back up.
  const swipedAway = () => {
    onClose();
    requestAnimationFrame(() => sheet.current?.snapToIndex(0));
  };
  return (
    <InSheet value>
      <Scrim onPress={onClose} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        enableContentPanningGesture={draggable}
        onClose={swipedAway}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundStyle={styles.background}
      >
        {tall ? (
          <View style={[styles.fill, aboveHomeBar]}>
            <SheetBody List={BottomSheetFlatList} Scroller={BottomSheetScrollView} {...parts} />
          </View>
        ) : (
          // The library sizes the sheet by its one scroll view, so everything goes inside that.
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={HEADER_STICKS}
            contentContainerStyle={aboveHomeBar}
          >
            {parts.header}
            {parts.body}
            {parts.footer}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </InSheet>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.card, borderRadius: radius.dialog },
}));
