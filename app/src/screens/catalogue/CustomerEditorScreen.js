import RecordEditor from "../../components/catalogue/RecordEditor";

export default function CustomerEditorScreen({ route }) {
  return <RecordEditor entity="customer" {...route.params} />;
}
