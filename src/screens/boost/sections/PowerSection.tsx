import Headphones from 'lucide-react-native/icons/headphones';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { Icon } from '../../../components/Icon';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { RoundButton } from '../../../components/RoundButton';
import { selectDeviceClass } from '../../../features/boost/boost-selectors';
import { toggleBoost } from '../../../features/boost/boost-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { LevelMeter } from '../components/LevelMeter';

const SWITCH_DIAMETER_PT = 132;

function ConnectPrompt({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  useLayoutShift();
  return (
    <View className="gap-1 py-1">
      {/* Not a Touchable, which would dim it: the dashed ring already shows that it is disabled. */}
      <Pressable
        disabled
        role="switch"
        aria-label={t('boost.title')}
        aria-checked={false}
        className="mb-1 items-center justify-center self-center rounded-full border-[3px] border-dashed border-control-border"
        style={{ width: SWITCH_DIAMETER_PT, height: SWITCH_DIAMETER_PT }}
      >
        <Icon icon={Headphones} color="textMuted" size={52} />
        <AppText weight="bold" color="textMuted" sizePt={20}>
          {t('boost.status.off')}
        </AppText>
      </Pressable>
      <FittedText variant="headline" className="text-center">
        {t('boost.connect.title')}
      </FittedText>
      <AppText color="textMuted" className="text-center">
        {body}
      </AppText>
    </View>
  );
}

/** The on/off switch between the level meters, or what to connect first. */
export function PowerSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.boost.status);
  const deviceClass = useAppSelector(selectDeviceClass);
  if (deviceClass === 'notHeadphones' || deviceClass === 'loudspeaker') {
    return <ConnectPrompt body={t(`boost.connect.${deviceClass}`)} />;
  }
  return (
    <View className="w-full max-w-[330px] flex-row items-center justify-between self-center">
      <LevelMeter variant="input" />
      <View>
        {status === 'off' && (
          <View className="absolute inset-5 rounded-full border-4 border-primary" />
        )}
        <RoundButton
          role="switch"
          label={t('boost.title')}
          text={t(`boost.status.${status}`)}
          aria-checked={status !== 'off'}
          icon={Power}
          diameterPt={SWITCH_DIAMETER_PT}
          isHighlighted={status !== 'off'}
          isPulsing={status === 'on'}
          onPress={() => dispatch(toggleBoost())}
        />
      </View>
      <LevelMeter variant="amplified" />
    </View>
  );
}
