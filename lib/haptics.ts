import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** From the lightest to the weightiest. */
export const haptics = {
  choose: () => void selectionAsync(),
  tap: () => void impactAsync(ImpactFeedbackStyle.Medium),
  succeed: () => void notificationAsync(NotificationFeedbackType.Success),
};
