import { useTranslation } from "react-i18next";
import CardList from "../../components/admin/CardList";
import LeaveRequest from "../../components/approvals/LeaveRequest";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import Spinner from "../../components/common/Spinner";
import usePendingLeave from "../../hooks/approvals/usePendingLeave";

export default function ApprovalsScreen({ navigation }) {
  const { t } = useTranslation("approvals");
  const { data, loading } = usePendingLeave();
  const hours = {
    icon: "hourglass-outline",
    label: t("hours:title"),
    onPress: () => navigation.navigate("Hours"),
  };
  return (
    <Screen title={t("tabs.approvals")} actions={[hours]} scroll={false}>
      <CardList
        data={data}
        renderItem={({ item }) => <LeaveRequest leave={item} />}
        ListEmptyComponent={
          loading ? (
            <Spinner label={t("loading")} />
          ) : (
            <EmptyState icon="checkmark-done-outline" title={t("empty")} text={t("emptyHint")} />
          )
        }
      />
    </Screen>
  );
}
