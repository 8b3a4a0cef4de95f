import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHapticTap(): void {
  // Devices without a vibration motor reject.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
