import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FittedText } from '../../components/FittedText';
import { Dialog } from '../../components/overlay/Dialog';

interface InstallStepsDialogProps {
  languageName: string;
  onClose(): void;
}

export function InstallStepsDialog({
  languageName,
  onClose,
}: InstallStepsDialogProps): ReactElement {
  const { t } = useTranslation();
  const steps = Object.values(t('languages.steps', { returnObjects: true }));
  return (
    <Dialog
      title={t('languages.stepsTitle', { language: languageName })}
      onClose={onClose}
      content={steps.map((step, index) => (
        <View key={step} accessible className="flex-row gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-control">
            <AppText weight="bold" color="primaryText" sizePt={18}>
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1 pt-1">
            <FittedText>{step}</FittedText>
          </View>
        </View>
      ))}
    >
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
