import { alertsScenarios } from './alerts-scenarios';
import { boostScenarios } from './boost-scenarios';
import { customSoundsScenarios } from './custom-sounds-scenarios';
import { historyScenarios } from './history-scenarios';
import { listenScenarios } from './listen-scenarios';
import type { Scenarios } from './scenario';
import { settingsScenarios } from './settings-scenarios';

export const SCENARIOS: Scenarios = {
  ready: {},
  ...listenScenarios,
  ...boostScenarios,
  ...alertsScenarios,
  ...customSoundsScenarios,
  ...historyScenarios,
  ...settingsScenarios,
};
