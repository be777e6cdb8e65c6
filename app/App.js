import { useState } from "react";
import { Provider } from "react-redux";
import UiProviders from "./src/components/common/UiProviders";
import CrashBoundary from "./src/components/fieldwork/CrashBoundary";
import PhotoRecovery from "./src/components/fieldwork/PhotoRecovery";
import ConflictToasts from "./src/components/sync/ConflictToasts";
import { ReplicaContext } from "./src/hooks/store/useReplica";
import useStartup from "./src/hooks/store/useStartup";
import RootNavigator from "./src/navigators/RootNavigator";
import { createStore } from "./src/redux/store";
import StartupScreen from "./src/screens/account/StartupScreen";

export default function App() {
  const [store] = useState(createStore);
  const { replica, obstacle } = useStartup(store);
  return (
    <Provider store={store}>
      <ReplicaContext value={replica}>
        <UiProviders>
          <CrashBoundary>{replica ? <RootNavigator /> : <StartupScreen obstacle={obstacle} />}</CrashBoundary>
          {replica ? <PhotoRecovery /> : null}
          {replica ? <ConflictToasts /> : null}
        </UiProviders>
      </ReplicaContext>
    </Provider>
  );
}
