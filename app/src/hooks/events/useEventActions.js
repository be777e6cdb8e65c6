import {
  canCancelEvent,
  canDeleteEvent,
  canEditEvent,
  copyOfEvent,
  creatableTypes,
  isCancelled,
  isCustomer,
  isOpen,
  isSigned,
  isStaff,
  isWork,
} from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { openEditor } from "../../helpers/openEditor";
import { problemText } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import haptics from "../../libs/haptics";
import useConfirm from "../common/useConfirm";
import useDirectory from "../store/useDirectory";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";
import { readFollowing } from "./eventChanges";

/** What the user may do with an event: `edit`, the `steps` that move it on, the `menu`, and `restore(fields)`. */
export default function useEventActions(event) {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const replica = useReplica();
  const confirm = useConfirm();
  const { user } = useViewer();
  const directory = useDirectory();

  async function apply(changes) {
    const { problems } = await replica.saveAll(changes.map((change) => ({ entity: "event", ...change })));
    if (problems) showToast({ tone: "danger", text: problemText(problems[0]) });
    else haptics.success();
    return !problems;
  }
  const save = (fields) => apply([{ id: event.id, fields }]);
  const statusAction = (name, icon, status) => ({
    label: t(`actions.${name}`),
    icon,
    onPress: () => save({ status }),
  });

  async function cancel() {
    const label = t("actions.cancel");
    const question = {
      title: t("confirm.cancel"),
      message: t("confirm.cancelText"),
      confirmLabel: label,
      cancelLabel: t("confirm.keep"),
      danger: true,
    };
    if (await confirm(question)) await save({ status: "cancelled" });
  }

  async function remove(following = []) {
    const events = [event, ...following];
    const question = {
      title: t("confirm.delete", { count: events.length }),
      message: t("confirm.deleteText"),
      confirmLabel: t("delete"),
      danger: true,
    };
    if ((await confirm(question)) && (await apply(events.map(({ id }) => ({ id, op: "delete" })))))
      navigation.goBack();
  }

  const canEdit = !event.away && canEditEvent(user, event, directory);
  const canDelete = !event.away && canDeleteEvent(user, event, directory);
  const works = canEdit && isWork(event) && !isCustomer(user);
  return {
    // Once signed, only the internal notes are left to edit.
    edit: canEdit &&
      (!isSigned(event) || isStaff(user)) && {
        label: t("edit"),
        icon: "create-outline",
        onPress: () => openEditor(navigation, { id: event.id }),
      },
    restore: canEdit ? save : null,
    steps: [
      works && event.status === "planned" && statusAction("start", "play", "in_progress"),
      works && isOpen(event) && statusAction("done", "checkmark", "done"),
    ].filter(Boolean),
    menu: [
      !event.away &&
        creatableTypes(user).includes(event.type) && {
          label: t("actions.duplicate"),
          icon: "copy-outline",
          onPress: () => openEditor(navigation, { prefill: copyOfEvent(event) }),
        },
      (isCancelled(event) ? canEdit : works && event.status !== "planned") &&
        statusAction("replan", "arrow-undo-outline", "planned"),
      !event.away &&
        isOpen(event) &&
        canCancelEvent(user, event, directory) && {
          label: t("actions.cancel"),
          icon: "close-circle-outline",
          onPress: cancel,
        },
      canDelete && { label: t("delete"), icon: "trash-outline", danger: true, onPress: () => remove() },
      canDelete &&
        event.seriesId && {
          label: t("actions.deleteFollowing"),
          detail: t("repeat.leftAlone"),
          icon: "trash-outline",
          danger: true,
          onPress: async () => remove(await readFollowing(replica, event, canDeleteEvent)),
        },
    ].filter(Boolean),
  };
}
