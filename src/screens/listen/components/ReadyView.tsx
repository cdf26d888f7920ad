import { clsx } from 'clsx';
import BellOff from 'lucide-react-native/icons/bell-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RoundButton } from '../../../components/RoundButton';
import { Row } from '../../../components/Row';
import { ROW_CLASS_NAME, RowContent } from '../../../components/RowContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { enableAlerts } from '../../../features/alerts/alert-thunks';
import { startCaptions } from '../../../features/captions/caption-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const LARGE_BUTTON_MIN_HEIGHT_PT = 700;

function AlertsOffRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useViewport();
  const label = t('listen.ready.alertsOff');
  const action = t('listen.ready.turnOn');
  return (
    <Touchable
      role="button"
      label={`${label}, ${action}`}
      className={ROW_CLASS_NAME}
      onPress={() => dispatch(enableAlerts())}
    >
      <RowContent
        icon={BellOff}
        accent="orange"
        label={label}
        description={isNarrow ? action : undefined}
      />
      {!isNarrow && (
        <AppText variant="status" color="primaryText">
          {action}
        </AppText>
      )}
    </Touchable>
  );
}

export function ReadyView({
  onTypePress,
}: {
  onTypePress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height, isShort } = useViewport();
  const isStarting = useAppSelector(
    state => state.captions.status === 'starting',
  );
  const areAlertsEnabled = useAppSelector(
    state => state.preferences.alertsEnabled,
  );
  const introduction = (
    <View className="max-w-xs gap-1 self-center">
      <AppText role="heading" variant="headline" className="text-center">
        {t('listen.ready.title')}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {t('listen.ready.body')}
      </AppText>
    </View>
  );

  return (
    <ScrollContent>
      <View
        className={clsx(
          'grow',
          isShort ? 'flex-row items-center gap-8' : 'gap-4',
        )}
      >
        <View className={clsx('justify-center gap-3', !isShort && 'grow')}>
          <RoundButton
            label={t(isStarting ? 'listen.status.starting' : 'listen.start')}
            icon={Mic}
            diameterPt={height >= LARGE_BUTTON_MIN_HEIGHT_PT ? 180 : 136}
            isPulsing={isStarting}
            aria-busy={isStarting}
            onPress={() => dispatch(startCaptions())}
          />
          {!isShort && introduction}
        </View>
        <View className={clsx('gap-4', isShort && 'flex-1')}>
          {isShort && introduction}
          <Section>
            <Row
              icon={Keyboard}
              label={t('listen.ready.type')}
              description={t('listen.ready.typeDetail')}
              onPress={onTypePress}
            />
            {!areAlertsEnabled && <AlertsOffRow />}
          </Section>
        </View>
      </View>
    </ScrollContent>
  );
}
