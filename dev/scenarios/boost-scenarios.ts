import type { Scenarios } from './scenario';

export const boostScenarios: Scenarios = {};
