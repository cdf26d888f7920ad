import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { AppText } from '../../../components/AppText';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { getSegmentLabel } from '../../../features/transcripts/segment-label';
import type { Segment } from '../../../features/transcripts/transcript-records';
import {
  bookmarkToggled,
  noteChanged,
  selectSpeaker,
} from '../../../features/transcripts/transcripts-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';
import { shortenText } from '../../../text/excerpts';

const QUOTE_LENGTH = 90;

export type MenuStep = 'correctText' | 'note' | 'whoIsThis';

interface SegmentStepperProps {
  segment: Segment;
  paragraphSegmentIds: string[];
  onSelectSegment(segmentId: string): void;
}

/** Reaches each sentence of a paragraph without a precise tap, and with a screen reader. */
function SegmentStepper({
  segment,
  paragraphSegmentIds,
  onSelectSegment,
}: SegmentStepperProps): ReactElement {
  const { t } = useTranslation();
  const index = paragraphSegmentIds.indexOf(segment.id);
  const count = paragraphSegmentIds.length;
  useLayoutShift(index);
  useAnnouncement(segment.text);
  return (
    <View className="flex-row items-center gap-2">
      <ToolbarButton
        label={t('transcript.stepper.previousLabel')}
        text={t('transcript.stepper.previous')}
        icon={ChevronLeft}
        disabled={index === 0}
        onPress={() => onSelectSegment(paragraphSegmentIds[index - 1])}
      />
      <AppText variant="status" color="textMuted">
        {t('transcript.stepper.position', {
          position: index + 1,
          total: count,
        })}
      </AppText>
      <ToolbarButton
        label={t('transcript.stepper.nextLabel')}
        text={t('transcript.stepper.next')}
        icon={ChevronRight}
        disabled={index === count - 1}
        onPress={() => onSelectSegment(paragraphSegmentIds[index + 1])}
      />
    </View>
  );
}

interface SegmentMenuProps extends SegmentStepperProps {
  sessionId: string;
  onSelectStep(step: MenuStep): void;
  onClose(): void;
}

export function SegmentMenu({
  sessionId,
  onSelectStep,
  onClose,
  ...stepperProps
}: SegmentMenuProps): ReactElement {
  const { segment, paragraphSegmentIds } = stepperProps;
  const { id: segmentId, isBookmarked, note } = segment;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipboard, screenReader } = useServices();
  const speaker = useAppSelector(state =>
    selectSpeaker(state, sessionId, segment.speakerId),
  );
  const [copiedId, setCopiedId] = useState<string | null>(null);
  const isCopied = copiedId === segmentId;

  function copySegment(): void {
    clipboard.copyText(segment.text);
    screenReader.announceMessage(t('transcript.copied'));
    setCopiedId(segmentId);
  }

  return (
    <Sheet title={getSegmentLabel(segment, speaker)} onClose={onClose}>
      <View className="gap-1 px-2">
        <AppText testID="segment-quote">
          {t('transcript.quote', {
            text: shortenText(segment.text, QUOTE_LENGTH),
          })}
        </AppText>
        {paragraphSegmentIds.length > 1 && <SegmentStepper {...stepperProps} />}
      </View>
      <Section>
        <Row
          label={t(
            isBookmarked
              ? 'transcript.removeBookmark'
              : 'transcript.addBookmark',
          )}
          icon={isBookmarked ? BookmarkX : Bookmark}
          accent="orange"
          trailingIcon={null}
          onPress={() => {
            dispatch(bookmarkToggled({ sessionId, segmentId }));
            onClose();
          }}
        />
        <Row
          label={t(
            note === null ? 'transcript.addNote' : 'transcript.editNote',
          )}
          description={note ?? undefined}
          icon={NotebookPen}
          accent="orange"
          onPress={() => onSelectStep('note')}
        />
        {note !== null && (
          <Row
            label={t('transcript.removeNote')}
            icon={Trash}
            accent="orange"
            trailingIcon={null}
            onPress={() => {
              dispatch(noteChanged({ sessionId, segmentId, note: null }));
              onClose();
            }}
          />
        )}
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
        {!segment.isTyped && (
          <Row
            label={t('transcript.whoIsThis.title')}
            icon={UserPen}
            accent="purple"
            onPress={() => onSelectStep('whoIsThis')}
          />
        )}
      </Section>
    </Sheet>
  );
}
