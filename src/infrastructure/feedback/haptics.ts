import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms that a gesture has passed its threshold. */
export function playGestureHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
