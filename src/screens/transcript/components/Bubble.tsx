import { clsx } from 'clsx';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../../theme/theme-context';
import { useOutline } from '../../../theme/use-outline';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import {
  SpeakerAvatar,
  useSpeakerColor,
  type SpeakerAppearance,
} from './SpeakerAvatar';

/** Positions a bubble, or the control that wraps it, in the conversation. */
export function getBubbleAlignment(isOwn: boolean): string {
  return clsx('max-w-[94%]', isOwn ? 'self-end' : 'self-start');
}

interface BubbleProps {
  label: string;
  /** Null for the user's own bubble, and until a speaker is assigned. */
  speaker: SpeakerAppearance | null;
  /** The user's speech or typed reply: filled with the accent color. */
  isOwn: boolean;
  /** Screen readers skip it, so that the words follow the speaker's name directly. */
  time?: string;
  isTyped?: boolean;
  isBookmarked?: boolean;
  /** Shows that a tap opens options. */
  hasOptions?: boolean;
}

/** The look of a final caption. `children` is its `CaptionText`. */
export function Bubble({
  label,
  speaker,
  isOwn,
  time,
  isTyped = false,
  isBookmarked = false,
  hasOptions = false,
  children,
}: PropsWithChildren<BubbleProps>): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const outline = useOutline();
  const speakerColor = useSpeakerColor(speaker);
  const detailColor = isOwn ? 'onPrimary' : 'textMuted';
  return (
    <View
      className={clsx(
        'gap-1 rounded-bubble px-4 pb-3 pt-2.5',
        isOwn ? 'rounded-br bg-primary' : 'rounded-bl bg-card',
      )}
      style={!isOwn && outline}
    >
      <View className="min-h-[26px] flex-row items-center gap-2">
        {!isOwn && <SpeakerAvatar speaker={speaker} />}
        {isTyped && <Icon icon={Keyboard} color="onPrimary" size={20} />}
        <View className="shrink grow flex-row flex-wrap items-center gap-x-2">
          <AppText
            testID="speaker-label"
            aria-label={`${label}:`}
            variant="status"
            weight="bold"
            className="shrink"
            style={{ color: isOwn ? palette.onPrimary : speakerColor }}
          >
            {label}
          </AppText>
          {time !== undefined && (
            <AppText
              aria-hidden
              variant="status"
              weight="regular"
              color={detailColor}
            >
              {time}
            </AppText>
          )}
        </View>
        {isBookmarked && (
          <View
            role="img"
            collapsable={false}
            aria-label={t('transcript.bookmarked')}
          >
            <Icon
              icon={Bookmark}
              color={isOwn ? 'onPrimary' : 'primaryText'}
              size={20}
              isFilled
            />
          </View>
        )}
        {hasOptions && <Icon icon={Ellipsis} color={detailColor} size={20} />}
      </View>
      {children}
    </View>
  );
}

/** The look of a partial result. */
export function DashedBubble({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className={clsx(
        getBubbleAlignment(false),
        'rounded-bubble rounded-bl border-2 border-dashed border-control-border px-3.5 py-2.5',
      )}
    >
      {children}
    </View>
  );
}
