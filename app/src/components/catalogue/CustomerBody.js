import { isPlanner } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import openEditor from "../../helpers/openEditor";
import { showToast } from "../../helpers/toast";
import useNaming from "../../hooks/catalogue/useNaming";
import useNow from "../../hooks/schedule/useNow";
import useViewer from "../../hooks/store/useViewer";
import Section from "../common/Section";
import EventsByTime from "./EventsByTime";
import Facts from "./Facts";
import RecordHero from "./RecordHero";
import RecordList from "./RecordList";

export default function CustomerBody({ record: customer }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const { user } = useViewer();
  const now = useNow();
  const { id: customerId, address, lat, lng, phone } = customer;
  const units = useNaming("resource", customerId);
  const projects = useNaming("project", customerId);
  const events = useNaming("event", customerId);

  const call = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      showToast({ tone: "warning", text: t("customer.cannotCall") }),
    );
  const addEvent = () =>
    openEditor(navigation, { prefill: { type: "appointment", customerId, address, lat, lng } });
  const adding = (route, group) =>
    isPlanner(user) && {
      icon: "add",
      label: t(`new.${group}`),
      onPress: () => navigation.navigate(route, { customerId }),
    };

  return (
    <>
      <RecordHero record={customer} actions={[{ icon: "add", label: t("addEvent"), onPress: addEvent }]} />
      <Facts
        record={customer}
        rows={[
          { icon: "location-outline", label: t("fields.address"), value: address },
          { icon: "call-outline", label: t("customer.call"), value: phone, onPress: call },
        ]}
      />
      <Section title={t("customer.units")} action={adding("ResourceEditor", "equipment")}>
        <RecordList entity="resource" records={units} size={5} emptyText={t("customer.noUnits")} />
      </Section>
      <Section title={t("groups.project")} action={adding("ProjectEditor", "project")}>
        <RecordList entity="project" records={projects} size={5} emptyText={t("customer.noProjects")} />
      </Section>
      <EventsByTime events={events} now={now} />
    </>
  );
}
