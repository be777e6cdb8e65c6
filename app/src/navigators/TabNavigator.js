import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { CoveredEdges } from "../components/common/ScreenEdges";
import CrashBoundary from "../components/fieldwork/CrashBoundary";
import useLayout from "../hooks/common/useLayout";
import TabBar from "./TabBar";
import TabScene from "./TabScene";

const Tabs = createBottomTabNavigator();
const BESIDE_RAIL = { left: 0 };
const ABOVE_BAR = { bottom: 0 };
const inScene = ({ children }) => (
  <TabScene>
    <CrashBoundary>{children}</CrashBoundary>
  </TabScene>
);

export default function TabNavigator({ tabs }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <CoveredEdges value={isWide ? BESIDE_RAIL : ABOVE_BAR}>
      <Tabs.Navigator
        backBehavior="history"
        screenLayout={inScene}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} isRail={isWide} />}
      >
        {tabs.map(({ name, getComponent, tab }) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ title: t(tab.labelKey) }}
          />
        ))}
      </Tabs.Navigator>
    </CoveredEdges>
  );
}
