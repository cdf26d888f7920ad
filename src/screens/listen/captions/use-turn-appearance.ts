import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import type { Paragraph } from '../../../features/transcripts/paragraphs';
import { getSegmentLabel } from '../../../features/transcripts/segment-label';
import { selectSpeaker } from '../../../features/transcripts/transcripts-slice';
import { useAppSelector } from '../../../store/hooks';
import {
  getTintToken,
  SPEAKER_ACCENTS,
  type Accent,
  type ColorToken,
  type Palette,
} from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme-context';

const NAME_SIZE_RATIO = 0.6;
const MIN_NAME_SIZE_PT = 16;

export interface TurnAppearance {
  label: string;
  /** The user's speech or typed reply: filled with the accent color, at the right. */
  isOwn: boolean;
  nameColor: ColorToken;
  nameSizePt: number;
  captionSizePt: number;
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
}

/** `accent` is null for the user. */
export function createTurnAppearance(
  palette: Palette,
  label: string,
  accent: Accent | null,
  captionSizePt: number,
): TurnAppearance {
  return {
    label,
    isOwn: accent === null,
    nameColor: accent ?? 'onPrimary',
    nameSizePt: Math.max(
      MIN_NAME_SIZE_PT,
      Math.round(captionSizePt * NAME_SIZE_RATIO),
    ),
    captionSizePt,
    backgroundColor:
      palette[accent === null ? 'primary' : getTintToken(accent)],
    borderColor: palette[accent ?? 'primary'],
    borderWidth: palette.outlineWidth,
  };
}

export function useTurnAppearance(
  sessionId: string,
  paragraph: Paragraph,
): TurnAppearance {
  const { palette } = useTheme();
  const captionSizePt = useAppSelector(selectCaptionSizePt);
  const speaker = useAppSelector(state =>
    selectSpeaker(state, sessionId, paragraph.speakerId),
  );
  const isOwn = paragraph.isTyped || speaker?.isUser === true;
  const accent =
    speaker === null ? 'gray' : SPEAKER_ACCENTS[speaker.colorIndex];
  const label = getSegmentLabel(paragraph.segments[0], speaker);
  return createTurnAppearance(
    palette,
    label,
    isOwn ? null : accent,
    captionSizePt,
  );
}
