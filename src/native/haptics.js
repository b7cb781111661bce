import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibrator rejects, which is no reason to interrupt the action.
const ignoreFailure = (feedback) => feedback.catch(() => {});

export const haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
};
