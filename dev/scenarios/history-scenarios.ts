import type { Scenarios } from './scenario';

export const historyScenarios: Scenarios = {};
