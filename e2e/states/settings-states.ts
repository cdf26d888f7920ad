import type { ScreenStates } from './screen-state';

export const settingsStates: ScreenStates = {};
