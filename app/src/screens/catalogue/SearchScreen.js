import { isPlanner } from "@fieldplan/domain";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import Browse from "../../components/catalogue/Browse";
import { GROUPS, ROUTES } from "../../components/catalogue/kinds";
import RecordDetail from "../../components/catalogue/RecordDetail";
import SearchResults from "../../components/catalogue/SearchResults";
import ActionMenu from "../../components/common/ActionMenu";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import SearchBox from "../../components/common/SearchBox";
import SplitView from "../../components/common/SplitView";
import useCatalogue from "../../hooks/catalogue/useCatalogue";
import useLayout from "../../hooks/common/useLayout";
import useViewer from "../../hooks/store/useViewer";

export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const { user } = useViewer();
  const { isWide } = useLayout();
  const catalogue = useCatalogue();
  const [typed, setTyped] = useState("");
  const [adding, setAdding] = useState(false);
  const query = useDeferredValue(typed.trim());
  const shown = route.params ?? {};

  const open = (entity, id) =>
    isWide ? navigation.setParams({ entity, id }) : navigation.navigate(ROUTES[entity].detail, { id });
  const lists = { catalogue, onOpen: open, selectedId: isWide ? shown.id : null };

  return (
    <Screen
      back
      title={t("search")}
      scroll={false}
      actions={[isPlanner(user) && { icon: "add", label: t("add"), onPress: () => setAdding(true) }]}
    >
      <SplitView
        list={
          <>
            <SearchBox
              value={typed}
              onChange={setTyped}
              placeholder={t("find.placeholder")}
              style={styles.box}
            />
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
              {query ? <SearchResults query={query} {...lists} /> : <Browse {...lists} />}
            </ScrollView>
          </>
        }
        detail={Object.hasOwn(ROUTES, shown.entity) && <RecordDetail entity={shown.entity} id={shown.id} />}
        placeholder={
          <EmptyState icon="albums-outline" title={t("find.choose")} text={t("find.chooseHint")} />
        }
      />
      <ActionMenu
        visible={adding}
        title={t("add")}
        onClose={() => setAdding(false)}
        actions={Object.entries(GROUPS).map(([group, { entity, icon }]) => ({
          icon,
          label: t(`new.${group}`),
          onPress: () =>
            navigation.navigate(ROUTES[entity].editor, entity === "resource" ? { kind: group } : {}),
        }))}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  box: { marginHorizontal: space.gutter, marginTop: space.md },
  list: { padding: space.gutter, paddingTop: space.sm, gap: space.sm },
}));
