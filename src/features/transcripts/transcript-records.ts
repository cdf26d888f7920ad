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
  endedAt: z.iso.datetime().nullable(),
  language: z.string(),
  status: z.enum(['recording', 'saved']),
  /** Whether a voice profile existed at the start, which decides how speakers are numbered. */
  hasVoiceProfile: storedBoolean,
});

export const speakerSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  /** A speaker color of the light palette. */
  color: z.string(),
  isUser: storedBoolean,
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
  isTyped: storedBoolean,
  isBookmarked: storedBoolean,
});

export const soundTagSchema = soundSchema.extend({
  kind: z.literal('soundTag'),
  id: z.string(),
  startMs: storedOffsetMs,
});

export type Session = z.infer<typeof sessionSchema>;
export type Speaker = z.infer<typeof speakerSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type SoundTag = z.infer<typeof soundTagSchema>;
export type TranscriptEntry = Segment | SoundTag;

export interface Transcript {
  session: Session;
  /** Only speakers who have a segment. */
  speakers: Speaker[];
  /** Ordered by `startMs`. */
  entries: TranscriptEntry[];
}
