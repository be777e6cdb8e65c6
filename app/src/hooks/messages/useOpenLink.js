import { useNavigation } from "@react-navigation/native";

const SCREENS = { event: "EventDetail", resource: "ResourceDetail", project: "ProjectDetail" };

export default function useOpenLink() {
  const navigation = useNavigation();
  return ({ entity, id }) => navigation.navigate(SCREENS[entity], { id });
}
