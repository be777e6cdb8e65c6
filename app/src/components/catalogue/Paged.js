import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Spinner from "../common/Spinner";

/** Gives `children` the first page of `items`, and a page more at each tap. */
export default function Paged({ items, size = 20, emptyText, children }) {
  const { t } = useTranslation("catalogue");
  const [limit, setLimit] = useState(size);
  if (!items) return <Spinner />;
  if (items.length === 0) return <EmptyState compact text={emptyText} />;
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit ? (
        <Button compact variant="ghost" label={t("showMore")} onPress={() => setLimit(limit + 20)} />
      ) : null}
    </>
  );
}
