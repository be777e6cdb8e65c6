import { useTranslation } from "react-i18next";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import RecordList from "./RecordList";

export default function UsedResources({ ids }) {
  const { t } = useTranslation("catalogue");
  const { data } = useLiveQuery(["resource"], (replica) => replica.getMany("resource", ids), [ids.join()]);
  return <RecordList entity="resource" records={data} emptyText={t("project.noEquipment")} />;
}
