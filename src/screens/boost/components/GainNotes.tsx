import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectBoostParameters,
  selectVolumeHint,
} from '../../../features/boost/boost-selectors';
import { isHighGain } from '../../../features/boost/slider-rules';
import { useAppSelector } from '../../../store/hooks';
import { Note } from './Note';

/** They go below the controls, so that none moves when a note appears. */
export function GainNotes(): ReactElement {
  const { t } = useTranslation();
  const volumeHint = useAppSelector(selectVolumeHint);
  const hasSafetyNote = useAppSelector(state =>
    isHighGain(selectBoostParameters(state).gainDb),
  );
  return (
    <>
      {volumeHint === 'raise' && (
        <Note
          icon={Volume2}
          color="primaryText"
          text={t('boost.volume.raise')}
        />
      )}
      {hasSafetyNote && (
        <Note icon={TriangleAlert} text={t('boost.gain.safetyNote')} />
      )}
    </>
  );
}
