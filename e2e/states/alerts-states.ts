import type { ScreenStates } from './screen-state';

export const alertsStates: ScreenStates = {};
