import { z } from 'zod';
import type { StoredSettings } from '../../../storage/stored-settings';

export const MAX_PHRASE_COUNT = 30;

export const BUILT_IN_PHRASE_KEYS = [
  'repeat',
  'slowly',
  'captions',
  'oneAtATime',
  'write',
  'thanks',
] as const;

/** A built-in phrase is stored as its key, so that it can follow the caption language. */
const storedPhraseSchema = z.union([
  z.object({ key: z.enum(BUILT_IN_PHRASE_KEYS) }),
  z.object({ text: z.string().min(1) }),
]);

export type StoredPhrase = z.infer<typeof storedPhraseSchema>;

const replySettingsSchema = z.object({
  /** In the user's order. An invalid phrase is skipped alone. */
  phrases: z
    .array(storedPhraseSchema.nullable().catch(null))
    .transform(phrases => phrases.filter(phrase => phrase !== null))
    .catch(BUILT_IN_PHRASE_KEYS.map(key => ({ key }))),
  /** Upside down, for a person opposite. */
  isRotated: z.boolean().catch(true),
});

export type ReplySettings = z.infer<typeof replySettingsSchema>;

export const STORED_REPLY_SETTINGS: StoredSettings<ReplySettings> = {
  key: 'replySettings',
  schema: replySettingsSchema,
};

export function getPhraseId(phrase: StoredPhrase): string {
  return 'key' in phrase ? `key:${phrase.key}` : `text:${phrase.text}`;
}
