import type { Scenarios } from './scenario';

export const alertsScenarios: Scenarios = {};
