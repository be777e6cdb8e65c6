import { useEffect, useRef } from "react";
import { View } from "react-native";
import themedStyles from "../../../assets/theme/themedStyles";
import Card from "../../common/Card";

const MARGIN = 12;

/** A group of fields. After a refused save, the one that holds the first error scrolls into view. */
export default function FormCard({ scrollRef, attempts, hasFirstError, children }) {
  const styles = useStyles();
  const ref = useRef(null);
  const seenAttempts = useRef(attempts);
  useEffect(() => {
    const isNewAttempt = seenAttempts.current !== attempts;
    seenAttempts.current = attempts;
    if (!isNewAttempt || !hasFirstError) return;
    const scroller = scrollRef.current;
    ref.current.measureLayout(scroller.getInnerViewRef(), (x, y) => scroller.scrollTo({ y: y - MARGIN }));
  }, [attempts, hasFirstError, scrollRef]);
  return (
    <View ref={ref} collapsable={false}>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ card: { gap: space.card } }));
