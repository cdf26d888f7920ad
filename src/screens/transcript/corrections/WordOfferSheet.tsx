import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { ROW_CLASS_NAME, RowContent } from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import { addKeywords } from '../../../features/captions/keywords/keyword-list';
import { wordReplaced } from '../../../features/transcripts/transcripts-slice';
import { useAppDispatch } from '../../../store/hooks';
import type { WordOffer } from './word-offer';

function CompletedRow({ label }: { label: string }): ReactElement {
  useAnnouncement(label);
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent
        icon={Check}
        accent="green"
        label={label}
        labelColor="successText"
      />
    </View>
  );
}

interface WordOfferSheetProps {
  sessionId: string;
  offer: WordOffer;
  onClose(): void;
}

/** Follows the correction of a term. Closing it changes nothing further. */
export function WordOfferSheet({
  sessionId,
  offer,
  onClose,
}: WordOfferSheetProps): ReactElement {
  const { word, replacement, segmentCount: count, canAddToList } = offer;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isReplaced, setIsReplaced] = useState(false);
  const [isAdded, setIsAdded] = useState(false);

  function replaceThroughout(): void {
    dispatch(wordReplaced({ sessionId, word, replacement }));
    setIsReplaced(true);
  }

  function addToList(): void {
    const { error } = dispatch(
      addKeywords(replacement, { shouldVibrate: false }),
    );
    setIsAdded(error === null);
  }

  return (
    <Sheet title={t('transcript.wordOffer.title')} onClose={onClose}>
      <View className="px-2">
        <AppText color="textMuted">
          {t('transcript.wordOffer.body', { word, replacement })}
        </AppText>
      </View>
      <Section>
        {isReplaced && (
          <CompletedRow label={t('transcript.wordOffer.replaced', { count })} />
        )}
        {!isReplaced && count > 0 && (
          <Row
            icon={ReplaceAll}
            label={t('transcript.wordOffer.replace')}
            description={t('transcript.wordOffer.replaceDetail', { count })}
            trailingIcon={null}
            onPress={replaceThroughout}
          />
        )}
        {isAdded && <CompletedRow label={t('transcript.wordOffer.added')} />}
        {!isAdded && canAddToList && (
          <Row
            icon={ListPlus}
            label={t('transcript.wordOffer.add')}
            description={t('transcript.wordOffer.addDetail')}
            trailingIcon={null}
            onPress={addToList}
          />
        )}
      </Section>
    </Sheet>
  );
}
