import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText } from '../../components/FittedText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';

export function PrivacyPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = Object.values(
    t('privacyPolicy.sections', { returnObjects: true }),
  );
  return (
    <>
      <ScreenHeader
        title={t('privacyPolicy.shortTitle')}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        {sections.map(({ title, body }) => (
          <Section key={title} title={title}>
            <View className="gap-3 p-4">
              {body.split('\n').map(paragraph => (
                <FittedText key={paragraph}>{paragraph}</FittedText>
              ))}
            </View>
          </Section>
        ))}
      </ScrollContent>
    </>
  );
}
