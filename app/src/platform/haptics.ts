import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

function play(feedback: () => Promise<void>): void {
  if (Platform.OS === 'web') return;
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
    reduced ? undefined : feedback(),
  );
}

export const haptics = {
  drag: (): void => {
    play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
  },
  saved: (): void => {
    play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
  },
};
