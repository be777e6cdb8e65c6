import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import RecordList from "../../components/admin/RecordList";
import { byLabel } from "../../components/admin/options";
import useRecords from "../../hooks/store/useRecords";

const ICONS = { room: "home-outline", vehicle: "car-outline", equipment: "construct-outline" };
const TONES = { maintenance: "warning", retired: "neutral" };

export default function ResourcesScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { data, loading } = useRecords("resource");
  const customers = useRecords("customer").byId;
  const rows = useMemo(() => {
    const rowOf = ({ id, name, kind, reference, status, customerId }) => ({
      id,
      label: name,
      icon: ICONS[kind],
      detail: [t(`resources.${kind}`), reference, customers.get(customerId)?.name]
        .filter(Boolean)
        .join(" · "),
      chip: TONES[status] && { label: t(`resources.${status}`), tone: TONES[status] },
    });
    return data.map(rowOf).sort(byLabel);
  }, [data, customers, t]);
  return (
    <RecordList
      section="resources"
      rows={rows}
      loading={loading}
      onOpen={(id) => navigation.navigate("ResourceEditor", id ? { id } : {})}
    />
  );
}
