import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card";
import Hero from "../../components/common/Hero";
import IconRow from "../../components/common/IconRow";
import Screen from "../../components/common/Screen";
import useViewer from "../../hooks/store/useViewer";

const GROUPS = [
  [
    ["users", "AdminUsers", "person-outline"],
    ["teams", "AdminTeams", "people-outline"],
    ["seats", "AdminSeats", "phone-portrait-outline"],
    ["hours", "Hours", "hourglass-outline"],
  ],
  [
    ["resources", "AdminResources", "cube-outline"],
    ["fields", "AdminFields", "options-outline"],
    ["import", "AdminImport", "cloud-upload-outline"],
    ["company", "AdminCompany", "business-outline"],
  ],
];

export default function AdminScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { company } = useViewer();
  return (
    <Screen title={t("tabs.admin")}>
      <Hero
        eyebrow={t("companyCode", { code: company.code })}
        title={company.name}
        subtitle={t("seats.held", { used: company.seatsUsed, total: company.licenceSeats })}
      />
      {GROUPS.map((rows, group) => (
        <Card key={group} padded={false}>
          {rows.map(([section, route, icon], index) => (
            <IconRow
              key={section}
              divider={index > 0}
              icon={icon}
              label={t(`${section}.title`)}
              detail={t(`${section}.about`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
