import { FREQUENCIES, dayOf, formatDay, seriesDays, weekdayOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useViewer from "../../../hooks/store/useViewer";
import AppText from "../../common/AppText";
import ChoiceField from "../../common/ChoiceField";
import DateField from "../../common/DateField";
import NumberField from "../../common/NumberField";
import WeekdaysField from "./WeekdaysField";

const FIRST_COUNT = 10;

/** The rule of a new series, or how far an edit reaches in an existing one. */
export default function RepeatFields({ form }) {
  const { t } = useTranslation("events");
  const { zone, company } = useViewer();
  const { repeat, errors } = form;
  const optionsOf = (group, ids) => ids.map((id) => ({ id, label: t(`repeat.${group}.${id}`) }));

  if (form.before)
    return form.before.seriesId ? (
      <ChoiceField
        label={t("repeat.scope")}
        options={optionsOf("scopes", ["one", "following"])}
        value={form.scope}
        onChange={form.setScope}
        hint={form.scope === "following" ? t("repeat.leftAlone") : undefined}
      />
    ) : null;

  const firstDay = dayOf(form.values.start, zone);
  const change = (patch) => form.setRepeat({ ...repeat, ...patch });
  function changeFrequency(frequency) {
    const rule = {
      interval: 1,
      weekdays: [weekdayOf(firstDay)],
      count: FIRST_COUNT,
      until: null,
      ...repeat,
      frequency,
    };
    form.setRepeat(frequency === "never" ? null : rule);
  }
  const frequencyField = (
    <ChoiceField
      label={t("repeat.label")}
      options={optionsOf("frequencies", ["never", ...FREQUENCIES])}
      value={repeat?.frequency ?? "never"}
      onChange={changeFrequency}
    />
  );
  const days = repeat && seriesDays(firstDay, repeat, company.weekStart).days;
  const named = (day) => formatDay(day, t("calendar.dayFormat"));
  return (
    <>
      {frequencyField}
      {repeat ? (
        <>
          <NumberField
            label={t(`repeat.intervals.${repeat.frequency}`)}
            value={repeat.interval}
            onChange={(interval) => change({ interval })}
            error={errors["repeat.interval"]}
          />
          {repeat.frequency === "weekly" ? (
            <WeekdaysField
              label={t("repeat.weekdays")}
              value={repeat.weekdays}
              onChange={(weekdays) => change({ weekdays })}
              error={errors["repeat.weekdays"]}
            />
          ) : null}
          <ChoiceField
            label={t("repeat.end")}
            options={optionsOf("ends", ["count", "until"])}
            value={repeat.until ? "until" : "count"}
            onChange={(end) => change({ until: end === "until" ? (days?.at(-1) ?? firstDay) : null })}
          />
          {repeat.until ? (
            <DateField
              label={t("repeat.until")}
              value={repeat.until}
              onChange={(until) => change({ until })}
              error={errors["repeat.end"]}
            />
          ) : (
            <NumberField
              label={t("repeat.count")}
              value={repeat.count}
              onChange={(count) => change({ count })}
              error={errors["repeat.end"]}
            />
          )}
          {days ? (
            <AppText variant="label" tone="accent">
              {t("repeat.summary", { count: days.length, first: named(days[0]), last: named(days.at(-1)) })}
            </AppText>
          ) : null}
        </>
      ) : null}
    </>
  );
}
