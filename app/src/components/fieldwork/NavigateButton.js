import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import locate from "../../helpers/fieldwork/locate";
import { hasLocation, placeText } from "../../helpers/fieldwork/mapLinks";
import { showToast } from "../../helpers/toast";
import useReplica from "../../hooks/store/useReplica";
import { linksTo, openLink } from "../../libs/navigationApps";
import ActionMenu from "../common/ActionMenu";
import Button from "../common/Button";

/** Hands an event's location to a navigation app. Other props are the button's. */
export default function NavigateButton({ event, ...rest }) {
  const { t } = useTranslation("fieldwork");
  const replica = useReplica();
  const [busy, setBusy] = useState(false);
  const [menu, setMenu] = useState({ visible: false, links: [] });

  async function copy(detail) {
    const isCopied = await setStringAsync(placeText(event)).catch(() => false);
    showToast(
      isCopied
        ? { text: t("navigate.copied"), detail }
        : { text: t("navigate.notCopied"), detail: placeText(event), tone: "danger" },
    );
  }

  const open = ({ url }) => openLink(url).catch(() => copy(t("navigate.noApp")));

  async function start() {
    setBusy(true);
    const links = await linksTo(await locate(replica, event));
    setBusy(false);
    if (links.length === 1) await open(links[0]);
    else setMenu({ visible: true, links });
  }

  if (!hasLocation(event))
    return <Button icon="navigate-outline" label={t("navigate.noLocation")} disabled {...rest} />;
  return (
    <>
      <Button icon="navigate-outline" label={t("navigate.action")} busy={busy} onPress={start} {...rest} />
      <ActionMenu
        visible={menu.visible}
        onClose={() => setMenu({ ...menu, visible: false })}
        title={t("navigate.with")}
        subtitle={placeText(event)}
        actions={[
          ...menu.links.map((link) => ({
            icon: "map-outline",
            label: t(`navigate.apps.${link.id}`),
            onPress: () => open(link),
          })),
          { icon: "copy-outline", label: t("navigate.copy"), onPress: () => copy() },
        ]}
      />
    </>
  );
}
