import { clsx } from 'clsx';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../components/Banner';
import { useViewport } from '../components/use-viewport';
import { selectHasBoostNotice } from '../features/boost/boost-selectors';
import {
  AlertBanner,
  selectHasAlertBanner,
} from '../screens/alerts/AlertBanner';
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

const MIN_TWO_BANNER_HEIGHT_PT = 800;

/**
 * Notices for every screen. They push the screen down, so they never cover a
 * caption. The most urgent show, and the others wait for space.
 */
export function AppBanners(): ReactElement {
  const { height, isNarrow } = useViewport();
  const hasAlert = useAppSelector(selectHasAlertBanner);
  const hasBoostNotice = useAppSelector(selectHasBoostNotice);
  const maxCount = height >= MIN_TWO_BANNER_HEIGHT_PT && !isNarrow ? 2 : 1;
  const banners = [
    hasAlert && <AlertBanner key="alert" />,
    hasBoostNotice && <BoostBanner key="boost" />,
    <SaveFailedBanner key="save" />,
  ].filter(Boolean);

  return (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName={clsx(
        'w-full max-w-content self-center',
        isNarrow ? 'px-2' : 'px-4',
      )}
      keyboardShouldPersistTaps="handled"
    >
      {banners.slice(0, maxCount)}
    </ScrollView>
  );
}
