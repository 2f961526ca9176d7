import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

function vibrate(type: NotificationFeedbackType): void {
  // The screen shows the same news, so a phone that cannot vibrate loses nothing.
  notificationAsync(type).catch(() => {});
}

export function vibrateRight(): void {
  vibrate(NotificationFeedbackType.Success);
}

export function vibrateWrong(): void {
  vibrate(NotificationFeedbackType.Error);
}
