import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function OnboardingScreen(): ReactElement {
  return <ScreenHeader title="Onboarding" />;
}
