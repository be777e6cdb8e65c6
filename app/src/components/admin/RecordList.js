import { useState } from "react";
import { useTranslation } from "react-i18next";
import useOptionSearch from "../../hooks/common/useOptionSearch";
import Avatar from "../common/Avatar";
import Card from "../common/Card";
import Chip from "../common/Chip";
import EmptyState from "../common/EmptyState";
import Fab from "../common/Fab";
import IconRow from "../common/IconRow";
import Screen from "../common/Screen";
import SearchBox from "../common/SearchBox";
import Spinner from "../common/Spinner";
import CardList from "./CardList";

/**
 * A searchable page of an Admin `section`. `rows` are `{ id, label, detail, icon?, chip? }`; `onOpen` gets a
 * row's id, or nothing to add one.
 */
export default function RecordList({ section, rows, loading, onOpen, children }) {
  const { t } = useTranslation("admin");
  const [query, setQuery] = useState("");
  const found = useOptionSearch(rows, query);
  const empty =
    rows.length > 0 ? ["picker.noMatch", "picker.noMatchHint"] : [`${section}.empty`, `${section}.emptyHint`];
  return (
    <Screen
      back
      title={t(`${section}.title`)}
      scroll={false}
      fab={<Fab label={t(`${section}.add`)} onPress={() => onOpen()} />}
    >
      <CardList
        data={found}
        ListHeaderComponent={
          rows.length > 0 ? <SearchBox label={t("search")} value={query} onChange={setQuery} /> : null
        }
        ListEmptyComponent={
          loading ? <Spinner label={t("loading")} /> : <EmptyState title={t(empty[0])} text={t(empty[1])} />
        }
        renderItem={({ item: { id, label, detail, icon, chip } }) => (
          <Card padded={false}>
            <IconRow
              icon={icon}
              left={icon ? undefined : <Avatar name={label} />}
              label={label}
              detail={detail}
              right={chip && <Chip {...chip} />}
              onPress={() => onOpen(id)}
            />
          </Card>
        )}
      />
      {children}
    </Screen>
  );
}
