import type { ScreenStates } from './screen-state';

export const historyStates: ScreenStates = {};
