import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FittedText } from '../../components/FittedText';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { CREDIT_GROUPS, CREDITS, type Credit } from './credits';
import licenses from './license-texts.json';

type License = (typeof licenses)[number];

function CreditRow({ name, authors, license }: Credit): ReactElement {
  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <AppText variant="heading" weight="semibold">
        {name}
      </AppText>
      <FittedText variant="secondary" color="textMuted">
        {authors}
      </FittedText>
      <AppText variant="secondary" weight="semibold" color="textMuted">
        {license}
      </AppText>
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <>
      <ScreenHeader
        title={t('settings.licenses.title')}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <AppText color="textMuted" className="px-1">
          {t('settings.licenses.intro')}
        </AppText>
        {CREDIT_GROUPS.map(group => (
          <Section key={group} title={t(`settings.licenses.groups.${group}`)}>
            {CREDITS[group].map(credit => (
              <CreditRow key={credit.name} {...credit} />
            ))}
          </Section>
        ))}
        <Section title={t('settings.licenses.texts')}>
          {licenses.map(license => (
            <Row
              key={license.name}
              label={license.name}
              onPress={() => setOpenLicense(license)}
            />
          ))}
        </Section>
      </ScrollContent>
      {openLicense !== null && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          {openLicense.paragraphs.map(paragraph => (
            <AppText
              key={paragraph}
              variant="status"
              weight="regular"
              className="px-2"
            >
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
