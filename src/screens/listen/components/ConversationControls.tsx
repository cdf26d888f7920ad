import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useViewport } from '../../../components/use-viewport';
import { ListenStatus } from './ListenStatus';
import { SessionButtons } from './SessionButtons';
import { Toolbar } from './Toolbar';

const SINGLE_ROW_MIN_WIDTH_PT = 700;
const FULL_MARGIN_MIN_WIDTH_PT = 340;

interface ConversationControlsProps {
  onReplyPress(): void;
  onLanguagePress(): void;
}

/** Below the captions, or beside them on a phone in landscape, where it also replaces the header. */
export function ConversationControls({
  onReplyPress,
  onLanguagePress,
}: ConversationControlsProps): ReactElement {
  const { width, isShort } = useViewport();
  if (isShort) {
    return (
      <ScrollView
        className="w-40 shrink-0 grow-0"
        contentContainerClassName="grow justify-end gap-2 py-2 pr-3"
      >
        <View className="grow pt-2">
          <ListenStatus />
        </View>
        <Toolbar
          onReplyPress={onReplyPress}
          onLanguagePress={onLanguagePress}
        />
        <SessionButtons />
      </ScrollView>
    );
  }

  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH_PT;
  return (
    <View
      className={clsx(
        'gap-2 pb-2.5',
        isSingleRow && 'flex-row items-center',
        width >= FULL_MARGIN_MIN_WIDTH_PT ? 'px-4' : 'px-2',
      )}
    >
      <View className={clsx(isSingleRow && 'flex-1')}>
        <Toolbar onReplyPress={onReplyPress} />
      </View>
      <View className={clsx(isSingleRow && 'flex-1')}>
        <SessionButtons />
      </View>
    </View>
  );
}
