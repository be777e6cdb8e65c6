import RecordDetail from "../../components/catalogue/RecordDetail";

export default function ProjectDetailScreen({ route }) {
  return <RecordDetail back entity="project" id={route.params.id} />;
}
