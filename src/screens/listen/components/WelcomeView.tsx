import { clsx } from 'clsx';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startCaptions } from '../../../features/captions/caption-thunks';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { ScrollContent } from '../../../components/ScrollContent';
import { useViewport } from '../../../components/use-viewport';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const LARGE_BUTTON_MIN_HEIGHT_PT = 700;

export function WelcomeView(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height, isShort } = useViewport();
  const isStarting = useAppSelector(
    state => state.captions.status === 'starting',
  );
  return (
    <ScrollContent>
      <View
        className={clsx(
          'grow items-center justify-center',
          isShort ? 'flex-row gap-8' : 'gap-5',
        )}
      >
        <RoundButton
          label={t(isStarting ? 'listen.status.starting' : 'listen.start')}
          icon={Mic}
          diameterPt={height >= LARGE_BUTTON_MIN_HEIGHT_PT ? 168 : 136}
          isPulsing={isStarting}
          aria-busy={isStarting}
          onPress={() => dispatch(startCaptions())}
        />
        <View className="max-w-xs shrink gap-2">
          <AppText role="heading" variant="headline" className="text-center">
            {t('listen.welcome.title')}
          </AppText>
          <AppText color="textMuted" className="text-center">
            {t('listen.welcome.body')}
          </AppText>
        </View>
      </View>
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <Icon icon={ShieldCheck} color="successText" />
        <AppText variant="secondary" className="flex-1">
          {t('listen.welcome.privacy')}
        </AppText>
      </Card>
    </ScrollContent>
  );
}
