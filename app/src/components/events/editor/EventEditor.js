import { isCustomer } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../helpers/toast";
import useEventForm from "../../../hooks/events/useEventForm";
import useViewer from "../../../hooks/store/useViewer";
import haptics from "../../../libs/haptics";
import Banner from "../../common/Banner";
import Button from "../../common/Button";
import Screen from "../../common/Screen";
import EditorNotices from "./EditorNotices";
import EventForm, { unplacedErrors } from "./EventForm";
import SeriesClashes from "./SeriesClashes";

export default function EventEditor({ start, onReopen }) {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const { user } = useViewer();
  const scrollRef = useRef(null);
  const isNewRequest = isCustomer(user) && !start.before;
  const form = useEventForm(start, (records) => {
    haptics.success();
    if (records.length > 1)
      showToast({ tone: "success", text: t("editor.savedMany", { count: records.length }) });
    navigation.goBack();
  });
  useEffect(() => {
    if (form.attempts > 0) haptics.error();
  }, [form.attempts]);

  const unplaced = unplacedErrors(form);
  const footer = (
    <>
      {unplaced ? <Banner tone="danger" text={unplaced} /> : null}
      <SeriesClashes form={form} />
      <Button
        label={t(isNewRequest ? "editor.sendRequest" : "save")}
        busy={form.saving}
        onPress={() => form.save()}
      />
    </>
  );
  const newTitle = isNewRequest ? "editor.request" : "editor.new";
  return (
    <Screen back title={t(start.before ? "editor.edit" : newTitle)} scrollRef={scrollRef} footer={footer}>
      <EditorNotices start={start} form={form} onReopen={onReopen} />
      <EventForm form={form} scrollRef={scrollRef} />
    </Screen>
  );
}
