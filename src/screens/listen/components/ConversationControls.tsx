import { clsx } from 'clsx';
import Eraser from 'lucide-react-native/icons/eraser';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import {
  pauseCaptions,
  startCaptions,
  stopCaptions,
} from '../../../features/captions/caption-thunks';
import { pinChanged } from '../../../features/captions/captions-slice';
import { clearScreen } from '../../../features/captions/live-entries';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ConversationHeader } from './ListenHeader';

/** Below this window width, the five controls fit only without the icon of Start and Stop. */
const MIN_WIDTH_FOR_ICON_PT = 360;

function StartStopButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width } = useViewport();
  const isSessionOpen = useAppSelector(state => state.captions.isSessionOpen);
  const label = t(isSessionOpen ? 'listen.stop' : 'listen.start');
  const color = isSessionOpen ? 'background' : 'onPrimary';
  return (
    <Touchable
      role="button"
      label={label}
      className={clsx(
        'min-h-16 flex-row items-center justify-center gap-1.5 rounded-full px-2',
        isSessionOpen ? 'bg-text' : 'bg-primary',
      )}
      onPress={() => dispatch(isSessionOpen ? stopCaptions() : startCaptions())}
    >
      {width >= MIN_WIDTH_FOR_ICON_PT && (
        <Icon
          icon={isSessionOpen ? Square : Mic}
          color={color}
          size={20}
          isFilled={isSessionOpen}
        />
      )}
      <AppText weight="bold" sizePt={20} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

function PinButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => state.captions.isPinned);
  return (
    <ToolbarButton
      label={t('listen.toolbar.pin')}
      accessibilityHint={t('listen.toolbar.pinHint')}
      icon={Pin}
      isSelected={isPinned}
      onPress={() => dispatch(pinChanged(!isPinned))}
    />
  );
}

function PauseButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.captions.status);
  const isPaused = status === 'paused';
  return (
    <View
      className={clsx(
        'grow rounded-card',
        isPaused ? 'bg-primary' : 'bg-transparent',
      )}
    >
      <ToolbarButton
        label={t(isPaused ? 'listen.resume' : 'listen.toolbar.pause')}
        icon={isPaused ? Play : Pause}
        color={isPaused ? 'onPrimary' : 'text'}
        disabled={!isPaused && status !== 'listening'}
        onPress={() => dispatch(isPaused ? startCaptions() : pauseCaptions())}
      />
    </View>
  );
}

interface ConversationControlsProps {
  onReplyPress(): void;
  onLanguagePress(): void;
}

/** One bar below the captions. On a phone in landscape it is a column beside them, which includes the header. */
export function ConversationControls({
  onReplyPress,
  onLanguagePress,
}: ConversationControlsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort, width } = useViewport();
  const clearButton = (
    <ToolbarButton
      label={t('listen.toolbar.clear')}
      icon={Eraser}
      onPress={() => dispatch(clearScreen())}
    />
  );
  const replyButton = (
    <ToolbarButton
      label={t('listen.toolbar.reply')}
      icon={Keyboard}
      onPress={onReplyPress}
    />
  );

  if (isShort) {
    // Stop is outside the scroll view, so that a banner cannot push it out of view.
    return (
      <View className="w-[188px] gap-1 pb-2 pr-1">
        <ScrollView contentContainerClassName="grow justify-between">
          <ConversationHeader onLanguagePress={onLanguagePress} />
          <View className="flex-row gap-1">
            <View className="flex-1 gap-1">
              <PinButton />
              <PauseButton />
            </View>
            <View className="flex-1 gap-1">
              {clearButton}
              {replyButton}
            </View>
          </View>
        </ScrollView>
        <StartStopButton />
      </View>
    );
  }
  return (
    <View
      className={clsx(
        'w-full max-w-content flex-row self-center py-1.5',
        width >= MIN_WIDTH_FOR_ICON_PT ? 'gap-1 px-2' : 'gap-0.5 px-1',
      )}
    >
      <PinButton />
      {clearButton}
      <View className="grow-[3]">
        <StartStopButton />
      </View>
      <PauseButton />
      {replyButton}
    </View>
  );
}
