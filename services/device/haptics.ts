import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

function buzz(type: NotificationFeedbackType): void {
  // The screen shows the same news, so a phone that cannot buzz loses nothing.
  notificationAsync(type).catch(() => {});
}

export function buzzRight(): void {
  buzz(NotificationFeedbackType.Success);
}

export function buzzWrong(): void {
  buzz(NotificationFeedbackType.Error);
}
