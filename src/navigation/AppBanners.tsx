import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../components/Banner';
import { AlertBanners } from '../screens/alerts/AlertBanners';
import { BoostBanner } from '../screens/boost/BoostBanner';
import { useAppSelector } from '../store/hooks';

function SaveFailedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasWriteFailed = useAppSelector(state => state.app.hasWriteFailed);
  return hasWriteFailed ? (
    <View className="mt-2">
      <Banner
        tone="danger"
        icon={HardDrive}
        title={t('common.saveFailed')}
        body={t('common.saveFailedDetail')}
      />
    </View>
  ) : null;
}

/** Notices for every screen. They push the screen down, so they never cover a caption. */
export function AppBanners(): ReactElement {
  return (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName="w-full max-w-content self-center px-2"
      keyboardShouldPersistTaps="handled"
    >
      <AlertBanners />
      <BoostBanner />
      <SaveFailedBanner />
    </ScrollView>
  );
}
