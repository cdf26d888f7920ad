import { createAction } from '@reduxjs/toolkit';
import type { CustomScore } from './detection-filter';
import type { Sound } from './sound';

/** The matcher found a custom sound. Its rule, cooldown and snooze still apply. */
export const customSoundMatched = createAction<Sound & CustomScore>(
  'alerts/customSoundMatched',
);

/** A custom sound explains the audio of the logged detection `id`, which takes its name. */
export const detectionRenamed = createAction<{ id: string; sound: Sound }>(
  'alerts/detectionRenamed',
);
