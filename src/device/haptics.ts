import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { logRejection } from '../logging/log';
import type { HapticsService } from '../services/haptics';

const HAPTIC_HANDLERS = {
  snap: () => selectionAsync(),
  grab: () => impactAsync(ImpactFeedbackStyle.Light),
  delete: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export const deviceHaptics: HapticsService = {
  // Many tablets have no vibration motor, and a missing haptic is not an error.
  playFeedback: (kind) =>
    void HAPTIC_HANDLERS[kind]().catch(logRejection('Playing haptic feedback failed')),
};
