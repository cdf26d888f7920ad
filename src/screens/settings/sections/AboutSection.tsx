import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../../components/BrandMark';
import { Row } from '../../../components/Row';
import { ROW_CLASS_NAME, RowContent } from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import { useServices } from '../../../store/services-context';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().deviceInfo;
  return (
    <Section title={t('settings.about.title')}>
      <View className={ROW_CLASS_NAME}>
        <BrandMark sizePt={44} />
        <RowContent
          label={t('common.appName')}
          description={t('settings.about.version', { version: appVersion })}
        />
      </View>
      <Row
        icon={Activity}
        label={t('diagnostics.title')}
        description={t('diagnostics.description')}
        onPress={() => navigation.navigate('Diagnostics')}
      />
      <Row
        icon={ScrollText}
        label={t('settings.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </Section>
  );
}
