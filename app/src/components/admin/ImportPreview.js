import { useTranslation } from "react-i18next";
import { problemText } from "../../helpers/problems";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import Card from "../common/Card";
import Chip from "../common/Chip";
import IconRow from "../common/IconRow";

const MOST_ROWS = 50;

export default function ImportPreview({ fileName, plan, isDone }) {
  const { t } = useTranslation("admin");
  const { problems, steps, added, updated, unchanged, ignored, newTeams } = plan;
  const isRefused = problems.length > 0;
  const rowText = (row) => row && t("import.row", { row });

  const problemRow = (found) => ({
    label: [rowText(found.row), found.column].filter(Boolean).join(", ") || fileName,
    detail: problemText(found),
  });
  const stepRow = ({ row, name, isNew, change }) => ({
    label: name,
    detail: [
      rowText(row),
      ...Object.entries(change.fields)
        .filter(([field, value]) => value !== name && !field.endsWith("Id"))
        .map(([, value]) => String(value)),
    ]
      .filter(Boolean)
      .join(" · "),
    right: <Chip label={t(isNew ? "import.new" : "import.changed")} tone={isNew ? "success" : "info"} />,
  });
  const items = isRefused ? problems : steps;

  return (
    <>
      {isRefused ? (
        <Banner
          tone="danger"
          title={t("import.refused", { name: fileName })}
          text={t("import.refusedHint")}
        />
      ) : (
        <Banner
          tone={isDone ? "success" : "info"}
          title={t(isDone ? "import.done" : "import.preview", { name: fileName })}
          text={[
            t("import.counts", { added, updated, unchanged }),
            newTeams.length > 0 && t("import.newTeams", { names: newTeams.join(", ") }),
            ignored.length > 0 && t("import.ignored", { names: ignored.join(", ") }),
          ]
            .filter(Boolean)
            .join("\n")}
        />
      )}
      {items.length > 0 ? (
        <Card padded={false}>
          {items
            .slice(0, MOST_ROWS)
            .map(isRefused ? problemRow : stepRow)
            .map((row, index) => (
              <IconRow key={index} divider={index > 0} {...row} />
            ))}
        </Card>
      ) : null}
      {items.length > MOST_ROWS ? (
        <AppText variant="caption">{t("picker.more", { count: items.length - MOST_ROWS })}</AppText>
      ) : null}
    </>
  );
}
