import { alertsFeature } from '../alerts/alerts-feature';
import { boostFeature } from '../boost/boost-feature';
import { calibrationFeature } from '../calibration/calibration-feature';
import { captionsFeature } from '../captions/captions-feature';
import { historyFeature } from '../history/history-feature';
import { keywordsFeature } from '../keywords/keywords-feature';
import { languagesFeature } from '../languages/languages-feature';
import { permissionsFeature } from '../permissions/permissions-feature';
import { preferencesFeature } from '../preferences/preferences-feature';
import type { Feature } from '../store/types';
import { transcriptsFeature } from '../transcripts/transcripts-feature';
import { deviceFeature } from './device-feature';

/** In load order: a feature can read the state that earlier ones have loaded. */
export const FEATURES: Feature[] = [
  deviceFeature,
  preferencesFeature,
  permissionsFeature,
  languagesFeature,
  transcriptsFeature,
  calibrationFeature,
  captionsFeature,
  keywordsFeature,
  historyFeature,
  alertsFeature,
  boostFeature,
];
