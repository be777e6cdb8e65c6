import { ATTENTION_DAYS } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import Spinner from "../../components/common/Spinner";
import AttentionCard from "../../components/planning/AttentionCard";
import BreakdownSheet from "../../components/planning/BreakdownSheet";
import HandOverSheet from "../../components/planning/HandOverSheet";
import SickDaySheet from "../../components/planning/SickDaySheet";
import useAttention from "../../hooks/planning/useAttention";
import useHolders from "../../hooks/planning/useHolders";

export default function NeedsAttentionScreen({ navigation }) {
  const { t } = useTranslation("planning");
  const { data: items } = useAttention();
  const { byId } = useHolders();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const reportButton = (name, icon) => (
    <Button
      variant="secondary"
      icon={icon}
      label={t(`${name}.title`)}
      onPress={() => setSheet({ name })}
      style={styles.report}
    />
  );
  return (
    <Screen back scroll={false} fullWidth={false} title={t("attention.title")}>
      <FlatList
        data={items}
        extraData={byId}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <AttentionCard
            item={item}
            name={byId.get(item.holderId)?.name}
            onHandOver={(job) => setSheet({ job, fromId: item.holderId })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.reports}>
            {reportButton("sick", "medkit-outline")}
            {reportButton("breakdown", "construct-outline")}
          </View>
        }
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t("attention.empty")}
              text={t("attention.emptyHint", { days: ATTENTION_DAYS })}
            />
          ) : (
            <Spinner />
          )
        }
      />
      {sheet?.name === "sick" ? (
        <SickDaySheet onClose={close} onRecorded={(params) => navigation.navigate("ReassignDay", params)} />
      ) : null}
      {sheet?.name === "breakdown" ? (
        <BreakdownSheet
          onClose={close}
          onRecorded={(params) => navigation.navigate("SwapResource", params)}
        />
      ) : null}
      {sheet?.job ? <HandOverSheet {...sheet} field="assigneeIds" onClose={close} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16, gap: 12 },
  reports: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  report: { flexGrow: 1 },
});
