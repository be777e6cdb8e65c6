import RecordDetail from "../../components/catalogue/RecordDetail";

export default function ResourceDetailScreen({ route }) {
  return <RecordDetail back entity="resource" id={route.params.id} />;
}
