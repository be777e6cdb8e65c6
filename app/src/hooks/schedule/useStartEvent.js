import { addMinutes, instantAt } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { openEditor } from "../../helpers/openEditor";
import useViewer from "../store/useViewer";

const USUAL_MINUTES = 60;

/** Opens the editor on a new event: on `day` at `time` or the start of the workday, with any other fields. */
export default function useStartEvent() {
  const navigation = useNavigation();
  const { company, zone } = useViewer();
  return useCallback(
    ({ day, time = company.workdayStart, ...fields }) => {
      const start = day && instantAt(day, time, zone);
      const prefill = { ...(start && { start, end: addMinutes(start, USUAL_MINUTES) }), ...fields };
      openEditor(navigation, Object.keys(prefill).length > 0 ? { prefill } : {});
    },
    [navigation, company.workdayStart, zone],
  );
}
