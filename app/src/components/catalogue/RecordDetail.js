import { editableProjectFields, isPlanner } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import Screen from "../common/Screen";
import WorkMessaging from "../messages/WorkMessaging";
import CustomerBody from "./CustomerBody";
import { ROUTES, groupOf } from "./kinds";
import ProjectBody from "./ProjectBody";
import ResourceBody from "./ResourceBody";
import Unavailable from "./Unavailable";

const BODIES = { resource: ResourceBody, project: ProjectBody, customer: CustomerBody };

/** A resource, a project or a customer: a screen of its own with `back`, or the pane beside a list. */
export default function RecordDetail({ entity, id, back }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const { user } = useViewer();
  const { data: record, loading } = useRecord(entity, id);
  if (!record) return <Unavailable entity={entity} loading={loading} back={back} />;

  const Body = BODIES[entity];
  const canEdit = entity === "project" ? editableProjectFields(user, record).length > 0 : isPlanner(user);
  const edit = () => navigation.navigate(ROUTES[entity].editor, { id });
  return (
    <Screen
      key={id}
      back={back}
      title={t(`kinds.${groupOf(entity, record)}`)}
      actions={[canEdit && { icon: "create-outline", label: t("edit"), onPress: edit }]}
    >
      <Body record={record} />
      {entity === "customer" ? null : <WorkMessaging entity={entity} record={record} />}
    </Screen>
  );
}
