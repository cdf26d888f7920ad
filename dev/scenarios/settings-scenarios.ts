import type { Scenarios } from './scenario';

export const settingsScenarios: Scenarios = {};
