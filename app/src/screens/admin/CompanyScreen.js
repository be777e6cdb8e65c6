import { daysFrom, formatDay, weekdayOf } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import themedStyles from "../../assets/theme/themedStyles";
import FormActions from "../../components/admin/FormActions";
import Card from "../../components/common/Card";
import ChoiceField from "../../components/common/ChoiceField";
import PickerField from "../../components/common/PickerField";
import Screen from "../../components/common/Screen";
import SwitchField from "../../components/common/SwitchField";
import TextField from "../../components/common/TextField";
import TimeField from "../../components/common/TimeField";
import { showToast } from "../../helpers/toast";
import useRecordForm from "../../hooks/admin/useRecordForm";
import useViewer from "../../hooks/store/useViewer";

const A_MONDAY = "2001-01-01";
const WEEKDAYS = daysFrom(A_MONDAY, 7).map((day) => ({
  id: String(weekdayOf(day)),
  label: formatDay(day, "dddd"),
}));

export default function CompanyScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const styles = useStyles();
  const [company] = useState(useViewer().company);
  const form = useRecordForm("company", company, (saved) => {
    if (saved) showToast({ tone: "success", text: t("company.saved") });
    navigation.goBack();
  });
  const { field } = form;
  const [weekStart, workdays] = [field("weekStart"), field("workdays")];
  return (
    <Screen back={form.close} title={t("company.title")} footer={<FormActions form={form} />}>
      <Card style={styles.form}>
        <TextField {...field("name")} />
        <TextField
          {...field("timezone")}
          hint={t("company.timezoneHint")}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          {...weekStart}
          options={WEEKDAYS}
          value={String(weekStart.value)}
          onChange={(id) => weekStart.onChange(Number(id))}
        />
        <PickerField
          {...workdays}
          multiple
          options={WEEKDAYS}
          value={workdays.value.map(String)}
          onChange={(ids) => workdays.onChange(ids.map(Number).sort())}
        />
        <TimeField {...field("workdayStart")} />
        <TimeField {...field("workdayEnd")} />
        <SwitchField {...field("shareServiceHistory")} hint={t("company.shareHint")} />
      </Card>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ form: { gap: space.gutter } }));
