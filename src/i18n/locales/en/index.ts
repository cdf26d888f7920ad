import { alerts } from './alerts';
import { boost } from './boost';
import { calibration } from './calibration';
import { common } from './common';
import { customSounds } from './custom-sounds';
import { diagnostics } from './diagnostics';
import { history } from './history';
import { keywords } from './keywords';
import { languages } from './languages';
import { listen } from './listen';
import { onboarding } from './onboarding';
import { people } from './people';
import { reply } from './reply';
import { privacyPolicy } from './privacy-policy';
import { settings } from './settings';
import { transcript } from './transcript';

export const en = {
  alerts,
  boost,
  calibration,
  common,
  customSounds,
  diagnostics,
  history,
  keywords,
  languages,
  listen,
  onboarding,
  people,
  reply,
  privacyPolicy,
  settings,
  transcript,
};
