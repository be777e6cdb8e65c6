import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import useLayout from "../../hooks/common/useLayout";
import useOptionSearch from "../../hooks/common/useOptionSearch";
import Button from "./Button";
import EmptyState from "./EmptyState";
import IconRow from "./IconRow";
import PickerOption from "./PickerOption";
import SearchBox from "./SearchBox";
import Sheet from "./Sheet";

const idOf = (option) => option.id;

/**
 * `options` are `{ id, label, detail, chip: { text, tone }, disabled }`. `value` is an id, or with
 * `multiple` a list of ids, and `onChange` gets the same at each tap.
 */
export default function PickerSheet({ visible = true, ...rest }) {
  return visible ? <OpenPicker {...rest} /> : null;
}

function OpenPicker({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
  multiple,
  filters,
  onCreate,
  emptyText,
  footer,
}) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [query, setQuery] = useState("");
  const matches = useOptionSearch(options, query);
  const chosen = new Set(multiple ? value : [value]);
  const typed = query.trim();

  const choose = ({ id }) => {
    if (multiple) {
      onChange(chosen.has(id) ? value.filter((other) => other !== id) : [...chosen, id]);
    } else {
      onChange(id);
      onClose();
    }
  };
  const chooseOnlyMatch = () => {
    if (matches.length === 1 && !matches[0].disabled) choose(matches[0]);
  };
  const create = () => {
    onClose();
    onCreate(typed);
  };
  const doneLabel = chosen.size > 0 ? t("picker.doneWithCount", { count: chosen.size }) : t("done");

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      top={
        <>
          <SearchBox
            value={query}
            onChange={setQuery}
            onSubmitEditing={chooseOnlyMatch}
            autoFocus={isWide && Platform.OS === "web"}
          />
          {filters}
        </>
      }
      list={{
        data: matches,
        extraData: value,
        keyExtractor: idOf,
        initialNumToRender: 14,
        windowSize: 5,
        renderItem: ({ item }) => (
          <PickerOption option={item} selected={chosen.has(item.id)} multiple={multiple} onChoose={choose} />
        ),
        ListHeaderComponent:
          onCreate && typed ? (
            <IconRow icon="add" label={t("addNamed", { name: typed })} chevron={false} onPress={create} />
          ) : null,
        ListEmptyComponent: typed ? (
          <EmptyState icon="search" title={t("picker.noMatch")} text={t("picker.noMatchHint")} />
        ) : (
          <EmptyState title={emptyText ?? t("picker.empty")} text={onCreate && t("picker.createHint")} />
        ),
      }}
      footer={footer ?? (multiple ? <Button label={doneLabel} onPress={() => onClose()} /> : null)}
    />
  );
}
