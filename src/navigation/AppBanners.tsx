import { clsx } from 'clsx';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../components/Banner';
import { useViewport } from '../components/use-viewport';
import { AlertBanners } from '../screens/alerts/AlertBanners';
import { BoostBanner } from '../screens/boost/components/BoostBanner';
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
  const { isNarrow } = useViewport();
  return (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName={clsx(
        'w-full max-w-content self-center',
        isNarrow ? 'px-2' : 'px-4',
      )}
      keyboardShouldPersistTaps="handled"
    >
      <AlertBanners />
      <BoostBanner />
      <SaveFailedBanner />
    </ScrollView>
  );
}
