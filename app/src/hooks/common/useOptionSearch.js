import { useMemo } from "react";

const fold = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** The options whose label or detail holds every typed word, whatever the case and accents. */
export default function useOptionSearch(options, query) {
  const searching = query.trim() !== "";
  const texts = useMemo(
    () => (searching ? options.map(({ label, detail }) => fold(`${label} ${detail ?? ""}`)) : null),
    [options, searching],
  );
  return useMemo(() => {
    if (!texts) return options;
    const words = fold(query).split(/\s+/);
    return options.filter((_, index) => words.every((word) => texts[index].includes(word)));
  }, [options, texts, query]);
}
