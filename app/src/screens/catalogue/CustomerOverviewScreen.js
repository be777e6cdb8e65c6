import RecordDetail from "../../components/catalogue/RecordDetail";

export default function CustomerOverviewScreen({ route }) {
  return <RecordDetail back entity="customer" id={route.params.id} />;
}
