import { impactAsync, ImpactFeedbackStyle, notificationAsync } from 'expo-haptics';
import type { Haptic } from '../device';

// Not Android's own touch feedback, which has no double pulse and which many people turn off.
const effects: Record<Haptic, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  firm: () => impactAsync(ImpactFeedbackStyle.Heavy),
  double: () => notificationAsync(),
};

export function haptic(kind: Haptic) {
  effects[kind]().catch(console.warn);
}
