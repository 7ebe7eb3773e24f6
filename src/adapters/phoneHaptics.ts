import * as Haptics from 'expo-haptics';

import type { HapticEffect, HapticsService } from '../services/device';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const phoneHaptics: HapticsService = {
  playEffect: (effect) => void EFFECTS[effect](),
};
