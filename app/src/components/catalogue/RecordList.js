import { dayOf, formatDay, serviceStanding } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import themedStyles from "../../assets/theme/themedStyles";
import useNow from "../../hooks/schedule/useNow";
import useViewer from "../../hooks/store/useViewer";
import Card from "../common/Card";
import Chip from "../common/Chip";
import IconRow from "../common/IconRow";
import { GROUPS, ROUTES, STATUS_TONES, groupOf } from "./kinds";
import Paged from "./Paged";

/** Resources, projects or customers as rows that open their detail, or call `onOpen(entity, id)`. */
export default function RecordList({ entity, records, onOpen, selectedId, ...paging }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const navigation = useNavigation();
  const today = dayOf(useNow(), useViewer().zone);
  const open = (id) => (onOpen ? onOpen(entity, id) : navigation.navigate(ROUTES[entity].detail, { id }));

  function chipOf(record) {
    const standing = serviceStanding(record, today);
    if (record.status === "available") {
      if (standing === "overdue") return <Chip tone="danger" label={t("service.overdue")} />;
      return (
        standing && (
          <Chip tone="warning" label={formatDay(record.nextServiceOn, "D MMM")} icon="build-outline" />
        )
      );
    }
    return record.status && <Chip tone={STATUS_TONES[record.status]} label={t(`status.${record.status}`)} />;
  }

  const rowOf = (record, index) => {
    const { icon, tone } = GROUPS[groupOf(entity, record)];
    const { id, name, reference, serial, location, address } = record;
    return (
      <IconRow
        key={id}
        icon={icon}
        tone={tone}
        label={name}
        divider={index > 0}
        chevron={false}
        detail={[reference, serial, location, address].filter(Boolean).join(" · ")}
        right={chipOf(record)}
        style={id === selectedId && styles.selected}
        onPress={() => open(id)}
      />
    );
  };

  return (
    <Paged items={records} {...paging}>
      {(page) => (
        <Card padded={false} style={styles.card}>
          {page.map(rowOf)}
        </Card>
      )}
    </Paged>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { overflow: "hidden" },
  selected: { backgroundColor: colors.accentWash },
}));
