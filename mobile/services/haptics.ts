import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A phone without a motor rejects; nothing depends on the buzz.
const quietly = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  select: (): void => quietly(selectionAsync()),
  tap: (): void => quietly(impactAsync(ImpactFeedbackStyle.Light)),
  success: (): void => quietly(notificationAsync(NotificationFeedbackType.Success)),
};
