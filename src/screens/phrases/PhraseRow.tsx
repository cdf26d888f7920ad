import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/use-announcement';
import { Icon } from '../../components/Icon';
import { useLayoutShift } from '../../components/input-guard/InputGuardProvider';
import { ROW_CLASS_NAME, RowContent } from '../../components/RowContent';
import { ToolbarButton } from '../../components/ToolbarButton';
import { Touchable } from '../../components/Touchable';
import type { Phrase } from '../../features/captions/replies/phrases';
import {
  phraseMoved,
  phraseRemoved,
} from '../../features/captions/replies/replies-slice';
import { useAppDispatch } from '../../store/hooks';

interface PhraseActionsProps {
  phrase: Phrase;
  index: number;
  phraseCount: number;
}

function PhraseActions({
  phrase: { id: phraseId },
  index,
  phraseCount,
}: PhraseActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useLayoutShift(index);
  useAnnouncement(
    t('reply.phrases.position', { position: index + 1, phraseCount }),
  );
  return (
    <View className="flex-row flex-wrap gap-1 px-2 pb-2">
      <ToolbarButton
        label={t('reply.phrases.moveUp')}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => dispatch(phraseMoved({ phraseId, offset: -1 }))}
      />
      <ToolbarButton
        label={t('reply.phrases.moveDown')}
        icon={ArrowDown}
        disabled={index === phraseCount - 1}
        onPress={() => dispatch(phraseMoved({ phraseId, offset: 1 }))}
      />
      <ToolbarButton
        label={t('reply.phrases.remove')}
        icon={Trash}
        color="dangerText"
        onPress={() => dispatch(phraseRemoved(phraseId))}
      />
    </View>
  );
}

interface PhraseRowProps extends PhraseActionsProps {
  isExpanded: boolean;
  onPress(): void;
}

/** A row that expands to the buttons that move and remove its phrase. */
export function PhraseRow({
  isExpanded,
  onPress,
  ...actionProps
}: PhraseRowProps): ReactElement {
  const { text, translation } = actionProps.phrase;
  return (
    <View className={isExpanded ? 'bg-blue-tint' : 'bg-card'}>
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        className={ROW_CLASS_NAME}
        onPress={onPress}
      >
        <RowContent label={text} description={translation} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && <PhraseActions {...actionProps} />}
    </View>
  );
}
