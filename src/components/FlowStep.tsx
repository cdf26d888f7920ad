import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from './accessibility/use-announcement';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { ScrollContent } from './ScrollContent';
import { useViewport } from './use-viewport';

interface FlowStepProps {
  /** Shown above the title. */
  illustration?: ReactNode;
  title: string;
  body: string;
  /** Replaces `title` for a screen reader, when consecutive steps share their title. */
  announcement?: string;
  buttons: ReactNode;
}

/** One step of a guided flow: an instruction, `children`, and the buttons at the bottom. Two columns in landscape. */
export function FlowStep({
  illustration,
  title,
  body,
  announcement = title,
  buttons,
  children,
}: PropsWithChildren<FlowStepProps>): ReactElement {
  const { isShort, isNarrow } = useViewport();
  const hasColumns = isShort && !isNarrow;
  useAnnouncement(announcement, body);
  const instruction = (
    <View className="gap-2">
      {illustration !== undefined && (
        <View className="mb-3">{illustration}</View>
      )}
      <FittedText
        role="heading"
        variant={isNarrow || isShort ? 'headline' : 'title'}
        className="text-center"
      >
        {title}
      </FittedText>
      <AppText color="textMuted" className="text-center">
        {body}
      </AppText>
    </View>
  );
  return (
    <ScrollContent>
      <View
        className={clsx(
          'w-full grow gap-5 self-center',
          hasColumns ? 'flex-row items-center' : 'max-w-md',
        )}
      >
        <View
          className={clsx(
            'justify-center gap-5',
            hasColumns ? 'flex-1' : 'grow',
          )}
        >
          {instruction}
          {!hasColumns && children}
        </View>
        <View className={clsx('gap-3', hasColumns && 'flex-1')}>
          {hasColumns && children}
          {buttons}
        </View>
      </View>
    </ScrollContent>
  );
}
