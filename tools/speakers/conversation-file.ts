import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { CALIBRATION_SAMPLE_COUNT } from '../../src/features/speakers/calibration/calibration-rules';
import { decodeAudio } from '../audio/decode-audio';

const calibrationSchema = z
  .array(z.string())
  .refine(
    ({ length }) => length === 0 || length === CALIBRATION_SAMPLE_COUNT,
    `Expected 0 or ${CALIBRATION_SAMPLE_COUNT} paths`,
  );

const segmentedConversationSchema = z.object({
  calibration: calibrationSchema,
  segments: z.array(z.string()),
});

const wordSchema = z.object({
  text: z.string(),
  partialText: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  arrivalMs: z.number(),
});

const scriptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  audio: z.string(),
  calibration: calibrationSchema,
  utterances: z.array(
    z.object({ closedAtMs: z.number(), words: z.array(wordSchema) }),
  ),
});

export type ScriptedWord = z.infer<typeof wordSchema>;
export type ConversationScript = z.infer<typeof scriptSchema>;

function readJson(filePath: string): unknown {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath} as JSON: ${(error as Error).message}`,
    );
  }
}

function readList<Item>(filePath: string, schema: z.ZodType<Item>): Item[] {
  const result = z.array(schema).safeParse(readJson(filePath));
  if (!result.success) {
    const details = z.prettifyError(result.error);
    throw new Error(`${filePath} is not a list of conversations:\n${details}`);
  }
  return result.data;
}

/** The input of replay:speakers. */
export function readConversations(filePath: string) {
  return readList(filePath, segmentedConversationSchema);
}

/** The input of replay:conversation. */
export function readConversationScripts(filePath: string) {
  return readList(filePath, scriptSchema);
}

/** Throws for a recording without samples, which has no embedding. */
export function readRecording(filePath: string): Float32Array {
  const audio = decodeAudio(filePath);
  if (audio.length === 0) {
    throw new Error(`${filePath} contains no audio samples.`);
  }
  return audio;
}
