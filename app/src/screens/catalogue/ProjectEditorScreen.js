import RecordEditor from "../../components/catalogue/RecordEditor";

export default function ProjectEditorScreen({ route }) {
  return <RecordEditor entity="project" {...route.params} />;
}
