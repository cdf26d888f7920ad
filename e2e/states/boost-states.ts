import type { ScreenStates } from './screen-state';

export const boostStates: ScreenStates = {};
