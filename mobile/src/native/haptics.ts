import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../device/haptics';

export const haptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
