import type { NavigatorScreenParams } from '@react-navigation/native';
import type { EnrollmentPurpose } from '../features/alerts/custom-sounds/enrollment-slice';
import type { CustomSoundId } from '../features/alerts/sound';

export type TabRoutes = {
  Listen: undefined;
  Boost: undefined;
  Alerts: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `segmentId` is the search match to open at; `query` is highlighted. */
  SessionDetail: { sessionId: string; segmentId?: string; query?: string };
  Calibration: undefined;
  Keywords: undefined;
  People: undefined;
  Phrases: undefined;
  Tuning: undefined;
  Enrollment: { purpose: EnrollmentPurpose; soundId?: CustomSoundId };
  SoundName: { soundId: CustomSoundId };
  Licenses: undefined;
  Diagnostics: undefined;
  PrivacyPolicy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
