import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import {
  selectBoostParameters,
  selectIsDeviceTuned,
} from '../../../features/boost/boost-selectors';
import { noiseReductionChanged } from '../../../features/boost/boost-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { BalanceRow } from '../components/BalanceRow';
import { GainRow } from '../components/GainRow';

export function SoundControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isTuned = useAppSelector(selectIsDeviceTuned);
  const { noiseReduction, leftProfile, rightProfile } = useAppSelector(
    selectBoostParameters,
  );
  const tuningSummary = t('boost.tuning.summary', {
    left: t(`boost.tuning.profiles.${leftProfile}`),
    right: t(`boost.tuning.profiles.${rightProfile}`),
  });
  return (
    <Section>
      <GainRow />
      <BalanceRow />
      <ToggleRow
        icon={AudioLines}
        label={t('boost.noiseReduction')}
        description={t('boost.noiseReductionDetail')}
        isOn={noiseReduction}
        onChange={isOn => dispatch(noiseReductionChanged(isOn))}
      />
      <Row
        icon={Ear}
        label={t(isTuned ? 'boost.tuning.tunedTitle' : 'boost.tuning.title')}
        description={isTuned ? tuningSummary : t('boost.tuning.duration')}
        onPress={() => navigation.navigate('Tuning')}
      />
    </Section>
  );
}
