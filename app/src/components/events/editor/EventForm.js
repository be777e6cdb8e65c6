import { customFieldsFor, isCustomer } from "@fieldplan/domain";
import useDirectory from "../../../hooks/store/useDirectory";
import useViewer from "../../../hooks/store/useViewer";
import FindSlotButton from "../../planning/FindSlotButton";
import CustomFields from "../CustomFields";
import FormCard from "./FormCard";
import NotesFields from "./NotesFields";
import PeopleField from "./PeopleField";
import PlaceFields from "./PlaceFields";
import RepeatFields from "./RepeatFields";
import ResourcesField from "./ResourcesField";
import SkillsField from "./SkillsField";
import TimeFields from "./TimeFields";
import TitleFields from "./TitleFields";

const CARDS = {
  what: ["title"],
  when: ["start", "end", "hours", "repeat"],
  who: ["assigneeIds", "resourceIds", "requiredSkills"],
  where: ["customerId", "projectId", "equipmentId", "address"],
  custom: ["customValues"],
  notes: ["notes", "internalNotes"],
};

function cardOf(form, path) {
  const [field] = path.split(".");
  const isShown = field === "repeat" || form.shows(field);
  return isShown && path !== "customValues"
    ? Object.keys(CARDS).find((card) => CARDS[card].includes(field))
    : undefined;
}

/** The errors that have no field on screen to stand under. */
export const unplacedErrors = (form) =>
  Object.entries(form.errors)
    .filter(([path]) => !cardOf(form, path))
    .map(([, text]) => text)
    .join("\n");

export default function EventForm({ form, scrollRef }) {
  const { user } = useViewer();
  const directory = useDirectory();
  const { type, customValues } = form.values;
  const faulty = Object.keys(form.errors).map((path) => cardOf(form, path));
  const firstFaulty = Object.keys(CARDS).find((card) => faulty.includes(card));
  const card = (name) => ({ scrollRef, attempts: form.attempts, hasFirstError: name === firstFaulty });
  const showsAny = (name) => CARDS[name].some(form.shows);
  return (
    <>
      <FormCard {...card("what")}>
        <TitleFields form={form} />
      </FormCard>
      <FormCard {...card("when")}>
        <TimeFields form={form} />
        {isCustomer(user) ? null : <RepeatFields form={form} />}
      </FormCard>
      {showsAny("who") ? (
        <FormCard {...card("who")}>
          {form.shows("assigneeIds") ? <PeopleField form={form} /> : null}
          {form.shows("resourceIds") ? <ResourcesField form={form} /> : null}
          {form.shows("requiredSkills") ? <SkillsField form={form} /> : null}
          {form.locks("start") ? null : (
            <FindSlotButton job={{ ...form.values, id: form.id }} onPick={form.set} />
          )}
        </FormCard>
      ) : null}
      {showsAny("where") ? (
        <FormCard {...card("where")}>
          <PlaceFields form={form} />
        </FormCard>
      ) : null}
      {customFieldsFor(type, user, directory).length > 0 ? (
        <FormCard {...card("custom")}>
          <CustomFields
            owner={type}
            values={customValues}
            errors={form.errors}
            disabled={form.locks("customValues")}
            onChange={(values) => form.set({ customValues: values })}
          />
        </FormCard>
      ) : null}
      <FormCard {...card("notes")}>
        <NotesFields form={form} />
      </FormCard>
    </>
  );
}
