import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Speaker } from '../../../features/transcripts/transcript-records';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/overlay/Sheet';
import { ROW_CLASS_NAME, RowContent } from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { SpeakerAvatar } from '../components/SpeakerAvatar';

export interface SpeakerOption {
  speaker: Speaker;
  /** Replaces the speaker's label. */
  label?: string;
}

interface SpeakerPickerSheetProps {
  title: string;
  body: string;
  options: SpeakerOption[];
  onSelect(speaker: Speaker): void;
  onClose(): void;
}

export function SpeakerPickerSheet({
  title,
  body,
  options,
  onSelect,
  onClose,
}: SpeakerPickerSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="px-2">
        <AppText color="textMuted">{body}</AppText>
      </View>
      <Section>
        {options.map(({ speaker, label = speaker.label }) => (
          <Touchable
            role="button"
            key={speaker.id}
            className={ROW_CLASS_NAME}
            onPress={() => onSelect(speaker)}
          >
            <SpeakerAvatar speaker={speaker} sizePt={40} />
            <RowContent label={label} />
          </Touchable>
        ))}
      </Section>
    </Sheet>
  );
}
