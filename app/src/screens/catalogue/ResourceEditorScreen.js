import RecordEditor from "../../components/catalogue/RecordEditor";

export default function ResourceEditorScreen({ route }) {
  return <RecordEditor entity="resource" {...route.params} />;
}
