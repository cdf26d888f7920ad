import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REQUIRED_RECORDING_COUNT } from '../../audio/custom-sounds/enrollment';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Row } from '../../components/Row';
import { ROW_CLASS_NAME, RowContent } from '../../components/RowContent';
import { Section } from '../../components/Section';
import {
  convertToSound,
  MAX_CUSTOM_SOUND_COUNT,
  type CustomSound,
} from '../../features/alerts/custom-sounds/custom-sound';
import { selectCustomSounds } from '../../features/alerts/custom-sounds/custom-sound-selectors';
import { deleteCustomSound } from '../../features/alerts/custom-sounds/custom-sound-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { OptionChip } from '../alerts/components/OptionChip';
import { SoundRow } from '../alerts/components/SoundRow';

function CustomSoundRow({
  customSound,
}: {
  customSound: CustomSound;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id: soundId, name, recordingCount } = customSound;
  const sound = convertToSound(customSound);
  const canImprove = recordingCount < REQUIRED_RECORDING_COUNT;
  return (
    <>
      <SoundRow sound={sound}>
        <OptionChip
          sound={sound}
          text={t('customSounds.edit')}
          icon={Pencil}
          onPress={() => navigation.navigate('SoundName', { soundId })}
        />
        <OptionChip
          sound={sound}
          text={t('customSounds.replace')}
          icon={Mic}
          onPress={() =>
            navigation.navigate('Enrollment', { purpose: 'replace', soundId })
          }
        />
        {canImprove && (
          <OptionChip
            sound={sound}
            text={t('customSounds.improve')}
            icon={Sparkles}
            onPress={() =>
              navigation.navigate('Enrollment', { purpose: 'improve', soundId })
            }
          />
        )}
        <OptionChip
          sound={sound}
          text={t('common.delete')}
          icon={Trash}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        {canImprove && (
          <AppText
            variant="secondary"
            color="textMuted"
            className="w-full px-1"
          >
            {t('customSounds.improveHint')}
          </AppText>
        )}
      </SoundRow>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('customSounds.deletion.title', { name })}
          body={t('customSounds.deletion.body')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => dispatch(deleteCustomSound(soundId))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

export function MySoundsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sounds = useAppSelector(selectCustomSounds);
  return (
    <Section title={t('customSounds.title')}>
      {sounds.map(sound => (
        <CustomSoundRow key={sound.id} customSound={sound} />
      ))}
      {sounds.length < MAX_CUSTOM_SOUND_COUNT ? (
        <Row
          icon={Plus}
          label={t('customSounds.add')}
          labelColor="primaryText"
          description={
            sounds.length === 0 ? t('customSounds.addDetail') : undefined
          }
          trailingIcon={null}
          onPress={() => navigation.navigate('Enrollment', { purpose: 'add' })}
        />
      ) : (
        <View accessible className={ROW_CLASS_NAME}>
          <RowContent
            icon={Info}
            accent="gray"
            label={t('customSounds.limit.title', {
              limit: MAX_CUSTOM_SOUND_COUNT,
            })}
            description={t('customSounds.limit.body')}
          />
        </View>
      )}
    </Section>
  );
}
