import {
  PROJECT_STATUSES,
  RESOURCE_KINDS,
  RESOURCE_STATUSES,
  dayOf,
  serviceStanding,
} from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useNow from "../../hooks/schedule/useNow";
import useViewer from "../../hooks/store/useViewer";
import Chip from "../common/Chip";
import PillTabs from "../common/PillTabs";
import Spinner from "../common/Spinner";
import { GROUPS } from "./kinds";
import RecordList from "./RecordList";

const STATUSES = { resource: RESOURCE_STATUSES, project: PROJECT_STATUSES };

export default function Browse({ catalogue: { groups }, ...listProps }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const today = dayOf(useNow(), useViewer().zone);
  const [{ group, status }, setView] = useState({ group: "equipment" });
  if (!groups) return <Spinner />;

  const recordsOf = (name) => groups[name].map(({ record }) => record);
  const due = RESOURCE_KINDS.flatMap(recordsOf)
    .filter((resource) => serviceStanding(resource, today))
    .sort((a, b) => a.nextServiceOn.localeCompare(b.nextServiceOn));
  const isDue = group === "due";
  const entity = isDue ? "resource" : GROUPS[group].entity;
  const records = isDue ? due : recordsOf(group);
  const tabs = Object.keys(GROUPS).map((id) => ({ id, label: t(`groups.${id}`) }));
  tabs.splice(1, 0, { id: "due", label: t("groups.due"), count: due.length });

  return (
    <>
      <PillTabs
        label={t("find.browse")}
        options={tabs}
        value={group}
        onChange={(id) => setView({ group: id })}
      />
      {STATUSES[entity] && !isDue ? (
        <View style={styles.filters}>
          {STATUSES[entity].map((id) => (
            <Chip
              key={id}
              label={t(`status.${id}`)}
              selected={id === status}
              onPress={() => setView({ group, status: id === status ? null : id })}
            />
          ))}
        </View>
      ) : null}
      <RecordList
        key={`${group}/${status}`}
        entity={entity}
        records={status ? records.filter((record) => record.status === status) : records}
        emptyText={t(isDue ? "find.noneDue" : status ? "find.noneWithStatus" : "find.noneYet")}
        {...listProps}
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  filters: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
}));
