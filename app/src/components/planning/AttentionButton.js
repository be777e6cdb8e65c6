import { isPlanner } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useAttention from "../../hooks/planning/useAttention";
import useViewer from "../../hooks/store/useViewer";
import IconButton from "../common/IconButton";

function CountingButton() {
  const { t } = useTranslation("planning");
  const navigation = useNavigation();
  const { data } = useAttention();
  return (
    <IconButton
      icon="alert-circle-outline"
      label={t("attention.title")}
      count={data?.length}
      onPress={() => navigation.navigate("NeedsAttention")}
    />
  );
}

export default function AttentionButton() {
  return isPlanner(useViewer().user) ? <CountingButton /> : null;
}
