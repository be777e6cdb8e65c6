import * as Haptics from "expo-haptics";

// A device without a vibration motor rejects, and the action that was confirmed must still go on.
const ignore = () => {};

export default {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore),
  selection: () => Haptics.selectionAsync().catch(ignore),
};
