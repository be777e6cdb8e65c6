import { useTranslation } from "react-i18next";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Hero from "../common/Hero";

export default function ProfileBlock() {
  const { t } = useTranslation("settings");
  const { user, company } = useViewer();
  const { data: team } = useRecord("team", user.teamId);
  return (
    <Hero
      eyebrow={company.name}
      title={user.displayName}
      subtitle={[t(`roles.${user.role}`), team?.name].filter(Boolean).join(" · ")}
      right={<Avatar name={user.displayName} tone="accent" size={56} />}
    >
      <AppText tone="onHero" selectable>
        {[user.email, user.phone].filter(Boolean).join(" · ")}
      </AppText>
    </Hero>
  );
}
