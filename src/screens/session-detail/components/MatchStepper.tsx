import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useViewport } from '../../../components/use-viewport';

interface MatchStepperProps {
  matchCount: number;
  onMatchSelect(matchIndex: number): void;
}

/** Steps through the search matches of a transcript. After the last comes the first. */
export function MatchStepper({
  matchCount,
  onMatchSelect,
}: MatchStepperProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useViewport();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // A text correction can remove a match.
  const matchIndex = Math.min(selectedIndex, matchCount - 1);
  const positionText = t('history.search.matchPosition', {
    position: matchIndex + 1,
    total: matchCount,
  });
  useAnnouncement(positionText);

  function selectNextMatch(): void {
    const nextIndex = (matchIndex + 1) % matchCount;
    setSelectedIndex(nextIndex);
    onMatchSelect(nextIndex);
  }

  return (
    <View className="flex-row items-center gap-3 border-t border-border px-4 py-2">
      <AppText variant="status" className="flex-1">
        {positionText}
      </AppText>
      <Button
        label={t('history.search.nextLabel')}
        text={t('history.search.next')}
        icon={isNarrow ? undefined : ArrowDown}
        isCompact
        onPress={selectNextMatch}
      />
    </View>
  );
}
