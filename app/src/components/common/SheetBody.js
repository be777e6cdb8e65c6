import { FlatList, ScrollView, StyleSheet } from "react-native";

export default function SheetBody({ header, body, list, footer, List = FlatList, Scroller = ScrollView }) {
  return (
    <>
      {header}
      {list ? (
        <List keyboardShouldPersistTaps="handled" style={styles.body} {...list} />
      ) : (
        <Scroller keyboardShouldPersistTaps="handled" style={styles.body}>
          {body}
        </Scroller>
      )}
      {footer}
    </>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, flexShrink: 1 } });
