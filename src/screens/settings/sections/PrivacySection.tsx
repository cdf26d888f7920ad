import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Save from 'lucide-react-native/icons/save';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { RowContent } from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { DeletionDialog } from '../components/DeletionDialog';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAutoSaveOn = useAppSelector(state => state.preferences.autoSave);
  const navigation = useNavigation();
  const isDeletionIncomplete = useAppSelector(
    state => state.app.isDeletionIncomplete,
  );
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <Section title={t('settings.privacy.title')}>
        <View className="gap-2 p-4">
          <View className="flex-row items-center gap-3">
            <RowContent
              icon={ShieldCheck}
              accent="green"
              label={t('settings.privacy.heading')}
            />
          </View>
          <AppText variant="secondary" color="textMuted">
            {t('settings.privacy.statement')}
          </AppText>
        </View>
        <Row
          icon={FileText}
          label={t('privacyPolicy.title')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <ToggleRow
          icon={Save}
          label={t('settings.privacy.autoSave')}
          description={t(
            `settings.privacy.${isAutoSaveOn ? 'autoSaveOn' : 'autoSaveOff'}`,
          )}
          isOn={isAutoSaveOn}
          onChange={autoSave => dispatch(preferencesChanged({ autoSave }))}
        />
        <Row
          icon={Trash}
          accent="red"
          label={t('settings.deletion.allData.label')}
          description={
            isDeletionIncomplete
              ? t('settings.deletion.allData.incomplete')
              : undefined
          }
          labelColor="dangerText"
          trailingIcon={null}
          onPress={() => setIsDeleting(true)}
        />
      </Section>
      {isDeleting && (
        <DeletionDialog scope="allData" onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}
