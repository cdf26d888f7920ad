import { alerts } from './alerts';
import { boost } from './boost';
import { calibration } from './calibration';
import { common } from './common';
import { history } from './history';
import { keywords } from './keywords';
import { languages } from './languages';
import { listen } from './listen';
import { onboarding } from './onboarding';
import { reply } from './reply';
import { settings } from './settings';
import { transcript } from './transcript';

export const de = {
  alerts,
  boost,
  calibration,
  common,
  history,
  keywords,
  languages,
  listen,
  onboarding,
  reply,
  settings,
  transcript,
};
