import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScrollRegion } from '../../../components/ScrollRegion';
import { selectHasErasureFailed } from '../../../features/transcripts/storage/pending-writes-slice';
import { retryFailedErasures } from '../../../features/transcripts/storage/storage-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function ErasureFailedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasErasureFailed = useAppSelector(selectHasErasureFailed);
  return hasErasureFailed ? (
    <View className="max-h-[45%] w-full max-w-content self-center pb-3">
      <ScrollRegion contentContainerClassName="px-4">
        <Banner
          tone="warning"
          icon={HardDrive}
          title={t('history.erasureFailed.title')}
          body={t('history.erasureFailed.body')}
        >
          <Button
            label={t('common.tryAgain')}
            isCompact
            onPress={() => dispatch(retryFailedErasures())}
          />
        </Banner>
      </ScrollRegion>
    </View>
  ) : null;
}
