import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScopeHeading } from '../../../components/accessibility/ScopeHeading';
import { Button } from '../../../components/Button';
import { Overlay } from '../../../components/overlay/Overlay';
import { ScrollRegion } from '../../../components/ScrollRegion';
import { useViewport } from '../../../components/use-viewport';
import { fitReplySizePt } from './fit-reply-size';

const HORIZONTAL_MARGINS_PT = 32;
const BUTTONS_AND_BARS_HEIGHT_PT = 160;

const styles = StyleSheet.create({
  upright: { transform: [{ rotate: '0deg' }] },
  rotated: { transform: [{ rotate: '180deg' }] },
});

interface ReplyDisplayProps {
  text: string;
  onClose(): void;
}

export function ReplyDisplay({
  text,
  onClose,
}: ReplyDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useViewport();
  const [isRotated, setIsRotated] = useState(false);
  const sizePt = fitReplySizePt(
    text,
    width - HORIZONTAL_MARGINS_PT,
    height - BUTTONS_AND_BARS_HEIGHT_PT,
  );

  return (
    <Overlay onClose={onClose}>
      <SafeAreaView
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        aria-label={t('listen.reply.fieldLabel')}
        className="flex-1 bg-background"
      >
        <View
          testID="reply-display"
          className="flex-1"
          style={isRotated ? styles.rotated : styles.upright}
        >
          <ScrollRegion contentContainerClassName="grow justify-center p-4">
            <ScopeHeading weight="bold" sizePt={sizePt} className="text-center">
              {text}
            </ScopeHeading>
          </ScrollRegion>
        </View>
        <View className="w-full max-w-content flex-row flex-wrap gap-2 self-center p-4 pt-2">
          <Button
            label={t('listen.reply.rotate')}
            icon={RotateCw}
            variant="card"
            className="grow"
            onPress={() => setIsRotated(!isRotated)}
          />
          <Button label={t('common.done')} className="grow" onPress={onClose} />
        </View>
      </SafeAreaView>
    </Overlay>
  );
}
