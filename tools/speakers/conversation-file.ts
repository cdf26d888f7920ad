import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { CALIBRATION_SAMPLE_COUNT } from '../../src/features/speakers/calibration/calibration-rules';
import { decodeAudio } from '../audio/decode-audio';

const conversationsSchema = z.array(
  z.object({
    calibration: z
      .array(z.string())
      .refine(
        ({ length }) => length === 0 || length === CALIBRATION_SAMPLE_COUNT,
        `Expected 0 or ${CALIBRATION_SAMPLE_COUNT} paths`,
      ),
    segments: z.array(z.string()),
  }),
);

function readJson(filePath: string): unknown {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath} as JSON: ${(error as Error).message}`,
    );
  }
}

export function readConversations(
  filePath: string,
): z.infer<typeof conversationsSchema> {
  const result = conversationsSchema.safeParse(readJson(filePath));
  if (!result.success) {
    const details = z.prettifyError(result.error);
    throw new Error(`${filePath} is not a list of conversations:\n${details}`);
  }
  return result.data;
}

/** Throws for a recording without samples, which has no embedding. */
export function readRecording(filePath: string): Float32Array {
  const audio = decodeAudio(filePath);
  if (audio.length === 0) {
    throw new Error(`${filePath} contains no audio samples.`);
  }
  return audio;
}
