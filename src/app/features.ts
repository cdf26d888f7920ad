import { alertsFeature } from '../features/alerts/alerts-feature';
import { boostFeature } from '../features/boost/boost-feature';
import { calibrationFeature } from '../features/speakers/calibration/calibration-feature';
import { captionsFeature } from '../features/captions/captions-feature';
import { historyFeature } from '../features/transcripts/history/history-feature';
import { languagesFeature } from '../features/captions/languages/languages-feature';
import { peopleFeature } from '../features/speakers/people/people-feature';
import { permissionsFeature } from '../permissions/permissions-feature';
import { preferencesFeature } from '../features/preferences/preferences-feature';
import { repliesFeature } from '../features/captions/replies/replies-feature';
import type { Feature } from '../store/types';
import { transcriptsFeature } from '../features/transcripts/transcripts-feature';
import { deletionMarkerFeature } from './deletion-marker';
import { deviceFeature } from './device-feature';

/** In load order: a feature can read the state that earlier ones have loaded. */
export const FEATURES: Feature[] = [
  deviceFeature,
  preferencesFeature,
  deletionMarkerFeature,
  permissionsFeature,
  languagesFeature,
  transcriptsFeature,
  calibrationFeature,
  peopleFeature,
  captionsFeature,
  repliesFeature,
  historyFeature,
  alertsFeature,
  boostFeature,
];
