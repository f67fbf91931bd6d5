import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLogHaptic(): void {
  // Rejects on devices without a haptic engine, where the missing feedback is harmless.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
