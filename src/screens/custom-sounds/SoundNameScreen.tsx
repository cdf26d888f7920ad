import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { selectCustomSound } from '../../features/alerts/custom-sounds/custom-sound-selectors';
import { customSoundSaved } from '../../features/alerts/custom-sounds/custom-sounds-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootRoutes } from '../routes';
import { NameForm } from './components/NameForm';

export function SoundNameScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'SoundName'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sound = useAppSelector(state =>
    selectCustomSound(state, route.params.soundId),
  );
  const [isSaved, setIsSaved] = useState(false);

  // It closes after the render in which the form stops guarding against a discard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <>
      <ScreenHeader
        title={t('customSounds.naming.title')}
        onBack={() => navigation.goBack()}
      />
      {sound && (
        <NameForm
          savedValue={sound}
          onSave={value => {
            dispatch(customSoundSaved({ ...sound, ...value }));
            setIsSaved(true);
          }}
        />
      )}
    </>
  );
}
