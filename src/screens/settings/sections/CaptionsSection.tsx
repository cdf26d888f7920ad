import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { selectRecognitionLanguage } from '../../../features/captions/languages/languages-slice';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { LanguageSheet } from '../../languages/LanguageSheet';
import { PeopleSettingsRow } from '../../people/PeopleSettingsRow';
import { CaptionSizePicker } from '../components/CaptionSizePicker';

export function CaptionsSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useAppSelector(selectRecognitionLanguage);
  const keywordCount = useAppSelector(
    state => state.preferences.keywords.length,
  );
  const isKeptAwake = useAppSelector(state => state.preferences.keepAwake);
  const hasProfile = useAppSelector(
    state => state.calibration.voiceProfile !== null,
  );
  const isProfileUnreadable = useAppSelector(
    state => state.calibration.isProfileUnreadable,
  );
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <Section title={t('settings.captions.title')}>
        <CaptionSizePicker />
        <Row
          icon={Languages}
          label={t('settings.captions.language')}
          description={language.displayName}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <Row
          icon={AudioLines}
          label={t('settings.captions.voice')}
          description={t(
            isProfileUnreadable
              ? 'calibration.unreadable.status'
              : `settings.captions.${
                  hasProfile ? 'calibrated' : 'notCalibrated'
                }`,
          )}
          onPress={() => navigation.navigate('Calibration')}
        />
        <PeopleSettingsRow />
        <Row
          icon={SpellCheck}
          label={t('keywords.title')}
          description={
            keywordCount === 0
              ? t('settings.captions.noKeywords')
              : t('settings.captions.keywordCount', { count: keywordCount })
          }
          onPress={() => navigation.navigate('Keywords')}
        />
        <Row
          icon={MessageSquareText}
          label={t('reply.phrases.title')}
          description={t('reply.phrases.settingsDetail')}
          onPress={() => navigation.navigate('Phrases')}
        />
        <ToggleRow
          icon={Sun}
          label={t('settings.captions.keepAwake')}
          description={t('settings.captions.keepAwakeDetail')}
          isOn={isKeptAwake}
          onChange={keepAwake => dispatch(preferencesChanged({ keepAwake }))}
        />
      </Section>
      {isChoosingLanguage && (
        <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />
      )}
    </>
  );
}
