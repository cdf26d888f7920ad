import { z } from 'zod';
import { soundSchema } from '../alerts/sound';

/** A century. A corrupt offset can exceed the range of `Date`, whose formatting then throws. */
const MAX_OFFSET_MS = 100 * 365 * 24 * 60 * 60 * 1_000;

const storedOffsetMs = z.int().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS);
const storedBoolean = z.literal([0, 1]).transform(value => value === 1);

export const sessionSchema = z.object({
  id: z.string(),
  /** Empty until the session is first saved. */
  title: z.string(),
  startedAt: z.iso.datetime(),
  /** Null until the first pause or stop. A resumed session keeps it, and so stays in History. */
  endedAt: z.iso.datetime().nullable(),
  language: z.string(),
  /** `undecided` has ended with auto-save off, and waits for Save or Discard. */
  status: z.enum(['recording', 'undecided', 'saved']),
  /** Whether a voice profile existed at the start, which decides how speakers are numbered. */
  hasVoiceProfile: storedBoolean,
  /** False while the title is automatic, and follows the text. */
  isRenamed: storedBoolean,
  /** Whether the process ended during captions, so that the last words may be missing. */
  isCutOff: storedBoolean,
});

export const speakerSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  /** The N of "Speaker N". A join frees it for a later speaker. */
  number: z.int().positive(),
  /** Index into the active palette's `speakers`, derived from `number`. */
  colorIndex: z.int().min(0).max(5),
  isUser: z.boolean(),
  /** Whether the user chose `label`. */
  isNamed: z.boolean(),
  /** The remembered person whom this speaker was recognized or remembered as. */
  personId: z.string().nullable(),
  /** The timeline's voices that this speaker has: several after a join, none if the user added the speaker. */
  voiceIds: z.array(z.int()),
});

/** A final result or a typed reply. Partial results are never stored. */
export const segmentSchema = z.object({
  kind: z.literal('segment'),
  id: z.string(),
  /** Null for a typed reply, and until a speaker is assigned. */
  speakerId: z.string().nullable(),
  text: z.string(),
  /** Offsets from the session's `startedAt`. */
  startMs: storedOffsetMs,
  endMs: storedOffsetMs,
  isTyped: z.boolean().default(false),
  isBookmarked: z.boolean().default(false),
  /** Null unless bookmarked. */
  note: z.string().nullable().default(null),
  /** The user's corrections outrank the recognizer and the speaker timeline. */
  isTextCorrected: z.boolean().default(false),
  isSpeakerCorrected: z.boolean().default(false),
});

const soundTagSchema = soundSchema.extend({
  kind: z.literal('soundTag'),
  id: z.string(),
  startMs: storedOffsetMs,
});

export const entrySchema = z.discriminatedUnion('kind', [
  segmentSchema,
  soundTagSchema,
]);

export type Session = z.infer<typeof sessionSchema>;
export type Speaker = z.infer<typeof speakerSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type SoundTag = z.infer<typeof soundTagSchema>;
export type TranscriptEntry = Segment | SoundTag;

export interface Transcript {
  session: Session;
  /** Includes speakers who have no segment at present; see `listSpeakersWithSegments`. */
  speakers: Speaker[];
  /** Ordered by `startMs`. */
  entries: TranscriptEntry[];
}

/** What undoing the last move or merge restores. */
export interface SpeakerCorrection {
  kind: 'move' | 'merge';
  segmentIds: string[];
  previousSpeaker: Speaker | null;
  /** The moved segment's `isSpeakerCorrected` before the move. */
  wasSpeakerCorrected: boolean;
  targetLabel: string;
}

/** A transcript in the store. */
export interface OpenTranscript extends Transcript {
  lastCorrection: SpeakerCorrection | null;
}
