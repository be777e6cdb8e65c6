import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { parseServerAddress } from "../../helpers/serverAddress";
import { describeDevice, fixedServerUrl } from "../../libs/host";
import { settingsChanged } from "../../redux/slice/settingsSlice";
import useReplica from "../store/useReplica";
import useAccountForm from "./useAccountForm";

/** The sign-in form. Given the `account` that is already on the device, it asks only for the password. */
export default function useSignIn(account) {
  const { t } = useTranslation("account");
  const dispatch = useDispatch();
  const replica = useReplica();
  const lastServerUrl = useSelector((state) => state.settings.serverUrl);
  const asksForServer = !account && !fixedServerUrl;

  async function send({ server, ...typed }) {
    const serverUrl = fixedServerUrl ?? account?.serverUrl ?? parseServerAddress(server);
    await replica.signIn({ ...account, ...typed, serverUrl, deviceName: describeDevice() });
    if (asksForServer) dispatch(settingsChanged({ serverUrl }));
  }

  function describe({ code }) {
    if (code !== "offline") return t([`errors.${code}`, "errors.unexpected"]);
    return t(account ? "errors.offlineAgain" : "errors.offline");
  }

  const form = useAccountForm({
    initial: {
      ...(asksForServer && { server: lastServerUrl }),
      ...(!account && { companyCode: "", email: "" }),
      password: "",
    },
    check: ({ server }) => ({ server: server && !parseServerAddress(server) && t("errors.badServer") }),
    fieldOf: { wrong_credentials: "password", ...(!account && { unknown_company: "companyCode" }) },
    send,
    describe,
  });
  return { ...form, asksForServer };
}
