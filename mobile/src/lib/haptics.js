import * as Haptics from 'expo-haptics';

export function vibrateSuccess() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function vibrateWarning() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
