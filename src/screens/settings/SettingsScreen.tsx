import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { AboutSection } from './sections/AboutSection';
import { CaptionsSection } from './sections/CaptionsSection';
import { PrivacySection } from './sections/PrivacySection';
import { ThemeSection } from './sections/ThemeSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('common.tabs.Settings')} />
      <ScrollContent>
        <CaptionsSection />
        <ThemeSection />
        <PrivacySection />
        <AboutSection />
      </ScrollContent>
    </>
  );
}
