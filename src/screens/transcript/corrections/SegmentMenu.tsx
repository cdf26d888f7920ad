import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../store/services-context';
import type {
  Segment,
  Speaker,
} from '../../../features/transcripts/transcript-records';
import { shortenText } from '../../../text/excerpts';
import { getSegmentLabel } from '../../../features/transcripts/segment-label';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';

const QUOTE_LENGTH = 70;

export type CorrectionStep = 'correctText' | 'rename' | 'move' | 'merge';

interface SegmentMenuProps {
  segment: Segment;
  speaker: Speaker | null;
  canMerge: boolean;
  onToggleBookmark(): void;
  onSelectStep(step: CorrectionStep): void;
  onClose(): void;
}

export function SegmentMenu({
  segment,
  speaker,
  canMerge,
  onToggleBookmark,
  onSelectStep,
  onClose,
}: SegmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, screenReader } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  function copySegment(): void {
    clipboard.copyText(segment.text);
    screenReader.announceMessage(t('transcript.copied'));
    setIsCopied(true);
  }

  return (
    <Sheet title={getSegmentLabel(segment, speaker)} onClose={onClose}>
      <View className="px-2">
        <AppText color="textMuted">
          {t('transcript.quote', {
            text: shortenText(segment.text, QUOTE_LENGTH),
          })}
        </AppText>
      </View>
      <Section>
        <Row
          label={t(
            segment.isBookmarked
              ? 'transcript.removeBookmark'
              : 'transcript.addBookmark',
          )}
          icon={segment.isBookmarked ? BookmarkX : Bookmark}
          trailingIcon={null}
          onPress={onToggleBookmark}
        />
        <Row
          label={t(isCopied ? 'transcript.copied' : 'transcript.copy')}
          labelColor={isCopied ? 'successText' : 'text'}
          icon={isCopied ? Check : Copy}
          accent={isCopied ? 'green' : 'blue'}
          trailingIcon={null}
          onPress={copySegment}
        />
        <Row
          label={t('transcript.correctText')}
          icon={Pencil}
          onPress={() => onSelectStep('correctText')}
        />
      </Section>
      {!segment.isTyped && (
        <Section>
          {speaker !== null && (
            <Row
              label={t('transcript.renameSpeaker')}
              icon={UserPen}
              onPress={() => onSelectStep('rename')}
            />
          )}
          <Row
            label={t(
              speaker === null
                ? 'transcript.move.title'
                : 'transcript.move.action',
            )}
            icon={Users}
            onPress={() => onSelectStep('move')}
          />
          {canMerge && (
            <Row
              label={t('transcript.merge.action')}
              icon={Merge}
              onPress={() => onSelectStep('merge')}
            />
          )}
        </Section>
      )}
    </Sheet>
  );
}
