import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { scheduleViewsFor } from "../../constants/scheduleViews";
import useViewer from "../../hooks/store/useViewer";
import { settingsChanged } from "../../redux/slice/settingsSlice";
import { selectDefaultView } from "../../redux/slice/viewSlice";
import AppText from "../common/AppText";
import Section from "../common/Section";
import Segmented from "../common/Segmented";

export default function DefaultViewGroup() {
  const { t } = useTranslation("settings", { keyPrefix: "defaultView" });
  const dispatch = useDispatch();
  const { user } = useViewer();
  const chosen = useSelector(selectDefaultView);
  return (
    <Section title={t("title")}>
      <Segmented
        label={t("title")}
        options={scheduleViewsFor(user).map((id) => ({ id, label: t(id) }))}
        value={chosen}
        onChange={(defaultView) => dispatch(settingsChanged({ defaultView }))}
      />
      <AppText variant="caption">{t("hint")}</AppText>
    </Section>
  );
}
