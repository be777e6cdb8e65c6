import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { toNavigationTheme } from "../assets/theme/libraryThemes";
import useTheme from "../assets/theme/useTheme";
import { withCrashBoundary } from "../components/fieldwork/CrashBoundary";
import linkingFor from "./linking";
import { navigationRef, TABS } from "./navigationRef";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();
const OWN_HEADERS = { headerShown: false };

function routesFor(routes, user) {
  const allowed = routes.filter((route) => route.allowed?.(user) ?? true);
  return { tabs: allowed.filter((route) => route.tab), screens: allowed.filter((route) => !route.tab) };
}

export default function MainNavigator({ routes, user }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const mine = useMemo(() => routesFor(routes, user), [routes, user]);
  const linking = useMemo(() => linkingFor(mine), [mine]);
  const formatter = (options) => (options?.title ? t("pageTitle", { title: options.title }) : t("appName"));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter }}
    >
      <Stack.Navigator screenOptions={OWN_HEADERS} screenLayout={withCrashBoundary}>
        <Stack.Screen name={TABS}>{() => <TabNavigator tabs={mine.tabs} />}</Stack.Screen>
        {mine.screens.map(({ name, getComponent, getId, options }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} getId={getId} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
