import type { ScreenStates } from './screen-state';

export const listenStates: ScreenStates = {
  'listen-ready': { scenario: 'ready' },
};
