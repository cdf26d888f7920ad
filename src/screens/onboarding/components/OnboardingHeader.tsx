import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { useBackHandler } from '../../../components/use-back-handler';

interface OnboardingHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

/** Absent on the first step, where Android's back action leaves the app. */
function BackButton({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  useBackHandler(onBack);
  return (
    <Button
      label={t('common.back')}
      icon={ChevronLeft}
      variant="card"
      isCompact
      onPress={onBack}
    />
  );
}

export function OnboardingHeader({
  stepIndex,
  stepCount,
  onBack,
}: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[72px] w-full max-w-content flex-row flex-wrap content-center items-center justify-between gap-2 self-center px-4 py-2">
      {stepIndex === 0 ? (
        <View className="flex-row items-center gap-2.5">
          <BrandMark sizePt={40} />
          <AppText weight="bold" sizePt={24}>
            {t('common.appName')}
          </AppText>
        </View>
      ) : (
        <BackButton onBack={onBack} />
      )}
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          number: stepIndex + 1,
          total: stepCount,
        })}
        className="flex-row gap-1.5"
      >
        {Array.from({ length: stepCount }, (_value, index) => (
          <View
            key={index}
            className={clsx(
              'h-2 rounded-full',
              index === stepIndex ? 'w-6 bg-primary' : 'w-2 bg-control-border',
            )}
          />
        ))}
      </View>
    </View>
  );
}
