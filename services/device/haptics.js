import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// Feedback accompanies an action and must never fail it.
const ignoreFailure = (feedback) => feedback.catch(() => {});

export const haptics = {
  playImpact: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
};
