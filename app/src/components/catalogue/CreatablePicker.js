import { isPlanner } from "@fieldplan/domain";
import { useState } from "react";
import useViewer from "../../hooks/store/useViewer";
import PickerField from "../common/PickerField";
import CreateRecordSheet from "./CreateRecordSheet";

/** A PickerField in which a lead can type a new name and create an `entity`, starting from `preset`. */
export default function CreatablePicker({ entity, preset, onCreated, ...picker }) {
  const { user } = useViewer();
  const [name, setName] = useState(null);
  return (
    <>
      <PickerField {...picker} onCreate={entity && isPlanner(user) ? setName : undefined} />
      {name === null ? null : (
        <CreateRecordSheet
          entity={entity}
          preset={{ ...preset, name }}
          onCreated={onCreated}
          onClose={() => setName(null)}
        />
      )}
    </>
  );
}
