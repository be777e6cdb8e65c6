import { isAssignable } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useSignOut from "../../hooks/account/useSignOut";
import useViewer from "../../hooks/store/useViewer";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import Section from "../common/Section";

export default function AccountGroup() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const signOut = useSignOut();
  const hasHours = isAssignable(useViewer().user);
  return (
    <Section title={t("account.title")}>
      <Card padded={false}>
        {hasHours ? (
          <IconRow
            icon="hourglass-outline"
            label={t("hours:title")}
            onPress={() => navigation.navigate("Hours")}
          />
        ) : null}
        <IconRow
          divider={hasHours}
          icon="key-outline"
          label={t("password.title")}
          onPress={() => navigation.navigate("Password")}
        />
        <IconRow
          divider
          icon="log-out-outline"
          tone="danger"
          label={t("account:signOut.action")}
          chevron={false}
          onPress={signOut}
        />
      </Card>
    </Section>
  );
}
