import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LevelBars } from '../../../components/LevelBars';
import { ScrollContent } from '../../../components/ScrollContent';
import { useViewport } from '../../../components/use-viewport';

/** Shows that sound is arriving before any word has been recognized. */
export function SilenceView(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useViewport();
  return (
    <ScrollContent>
      <View className="grow items-center justify-center gap-2">
        <LevelBars color="primaryText" heightPt={isNarrow ? 48 : 96} />
        <AppText role="heading" variant="headline" className="text-center">
          {t('listen.silence.title')}
        </AppText>
        <AppText color="textMuted" className="max-w-xs text-center">
          {t('listen.silence.body')}
        </AppText>
      </View>
    </ScrollContent>
  );
}
