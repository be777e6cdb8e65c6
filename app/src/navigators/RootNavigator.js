import { useSelector } from "react-redux";
import MessageToasts from "../components/messages/MessageToasts";
import SignInScreen from "../screens/account/SignInScreen";
import MainNavigator from "./MainNavigator";
import routes from "./routes";

/** Sign-in stands outside the navigation, so a link that was opened while signed out is still followed. */
export default function RootNavigator() {
  const user = useSelector((state) => (state.sync.phase === "ready" ? state.sync.user : null));
  if (!user) return <SignInScreen />;
  return (
    <>
      <MainNavigator routes={routes} user={user} />
      <MessageToasts />
    </>
  );
}
