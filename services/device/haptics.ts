import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function vibrate(forCopy: boolean): void {
  const { Success, Error } = NotificationFeedbackType;
  // The screen shows the same news, so a phone that cannot vibrate loses nothing.
  notificationAsync(forCopy ? Success : Error).catch(() => {});
}
