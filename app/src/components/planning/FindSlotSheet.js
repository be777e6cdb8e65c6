import { RESOURCE_KINDS, SLOT_SEARCH_DAYS, dayOf, formatSpan, minutesIn } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { skillsAmong } from "../../hooks/planning/useAvailabilityPicker";
import useHolders from "../../hooks/planning/useHolders";
import useSlots from "../../hooks/planning/useSlots";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import Banner from "../common/Banner";
import Card from "../common/Card";
import Chip from "../common/Chip";
import ChoiceField from "../common/ChoiceField";
import DateField from "../common/DateField";
import Field from "../common/Field";
import IconRow from "../common/IconRow";
import NumberField from "../common/NumberField";
import Sheet from "../common/Sheet";
import Spinner from "../common/Spinner";

const CREW_SIZES = [1, 2, 3, 4, 5, 6];
const USUAL_MINUTES = 60;

function obstacleText({ reason, need }, t) {
  const who =
    need?.name ??
    (need?.kind
      ? t(`slot.any.${need.kind}`)
      : t(need?.skills.length ? "slot.skilledPeople" : "slot.people", {
          count: need?.count ?? 0,
          skills: need?.skills.join(", "),
        }));
  return t(`slot.obstacle.${reason}`, { who, days: SLOT_SEARCH_DAYS });
}

export default function FindSlotSheet({ job, onPick, onClose }) {
  const { t } = useTranslation("planning");
  const { zone } = useViewer();
  const replica = useReplica();
  const { people, byId } = useHolders();
  const onJob = [...job.assigneeIds, ...job.resourceIds];
  const [search, setSearch] = useState(() => ({
    minutes: job.allDay || !(job.start < job.end) ? USUAL_MINUTES : minutesIn(job),
    day: dayOf(job.start ?? replica.now(), zone),
    namedIds: onJob,
    anyPeople: 0,
    skill: null,
    anyKind: null,
  }));
  const found = useSlots(job, search);
  const set = (key) => (value) => setSearch({ ...search, [key]: value });
  const { namedIds } = search;
  const toggle = (id) =>
    set("namedIds")(namedIds.includes(id) ? namedIds.filter((other) => other !== id) : [...namedIds, id]);
  const nameOf = (id) => byId.get(id)?.name;

  return (
    <Sheet
      tall
      title={t("slot.title")}
      subtitle={t("slot.subtitle", { days: SLOT_SEARCH_DAYS })}
      onClose={onClose}
    >
      <View style={styles.wrap}>
        <NumberField
          label={t("slot.minutes")}
          value={search.minutes}
          onChange={set("minutes")}
          style={styles.half}
        />
        <DateField label={t("slot.from")} value={search.day} onChange={set("day")} style={styles.half} />
        <ChoiceField
          clearable
          label={t("slot.anyPeople")}
          placeholder={t("none")}
          options={CREW_SIZES.map((count) => ({ id: String(count), label: t("slot.people", { count }) }))}
          value={search.anyPeople ? String(search.anyPeople) : null}
          onChange={(count) => set("anyPeople")(Number(count))}
          style={styles.half}
        />
        <ChoiceField
          clearable
          label={t("slot.anyResource")}
          placeholder={t("none")}
          options={RESOURCE_KINDS.map((id) => ({ id, label: t(`slot.any.${id}`) }))}
          value={search.anyKind}
          onChange={set("anyKind")}
          style={styles.half}
        />
      </View>
      {search.anyPeople > 0 ? (
        <ChoiceField
          clearable
          label={t("slot.skill")}
          placeholder={t("none")}
          options={skillsAmong(people).map((id) => ({ id, label: id }))}
          value={search.skill}
          onChange={set("skill")}
        />
      ) : null}
      {onJob.length > 0 ? (
        <Field label={t("slot.keep")}>
          <View style={styles.wrap}>
            {onJob.map((id) => (
              <Chip key={id} label={nameOf(id)} selected={namedIds.includes(id)} onPress={() => toggle(id)} />
            ))}
          </View>
        </Field>
      ) : null}
      {found?.obstacle ? <Banner tone="warning" text={obstacleText(found.obstacle, t)} /> : null}
      {found ? null : <Spinner />}
      {found?.slots.length > 0 ? (
        <Card padded={false}>
          {found.slots.map((slot, index) => (
            <IconRow
              key={slot.start}
              icon="time-outline"
              divider={index > 0}
              label={formatSpan(slot, zone)}
              detail={[...slot.assigneeIds, ...slot.resourceIds].map(nameOf).join(", ")}
              onPress={() => {
                onClose();
                onPick(slot);
              }}
            />
          ))}
        </Card>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  half: { flexGrow: 1, flexBasis: "45%" },
});
