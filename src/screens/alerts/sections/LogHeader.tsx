import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectDetections } from '../../../features/alerts/alert-selectors';
import { logCleared } from '../../../features/alerts/detection-log-slice';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { SectionLabel } from '../../../components/Section';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

function EmptyLog(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useAppSelector(state => state.preferences.alertsEnabled);
  return (
    <Card className="mb-4 mt-2 items-center gap-2 px-4 py-6">
      <Icon icon={Inbox} color="textMuted" size={40} />
      <AppText variant="heading" className="text-center">
        {t('alerts.log.emptyTitle')}
      </AppText>
      <AppText variant="secondary" color="textMuted" className="text-center">
        {t(isEnabled ? 'alerts.log.emptyBody' : 'alerts.log.emptyBodyOff')}
      </AppText>
    </Card>
  );
}

/** The log's label, with Clear or with the empty state. */
export function LogHeader(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(state => selectDetections(state).length === 0);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionLabel title={t('alerts.log.title')} />
        {!isEmpty && (
          <Button
            label={t('alerts.log.clear')}
            variant="plain"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {isEmpty && <EmptyLog />}
      {isConfirming && (
        <ConfirmDialog
          title={t('alerts.log.clearTitle')}
          body={t('alerts.log.clearBody')}
          confirmLabel={t('alerts.log.clearConfirm')}
          isDestructive
          onConfirm={() => dispatch(logCleared())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
