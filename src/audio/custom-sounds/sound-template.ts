import { z } from 'zod';
import { BAND_COUNT } from '../band-spectrum';
import { computeEnergy, computeMeanFrame, type Frame } from './prominence';

export const MAX_TEMPLATE_FRAME_COUNT = 25;
/** The frames without the sound make a template reject sounds that begin earlier or last longer. */
const LEADING_FRAME_COUNT = 5;
const TRAILING_FRAME_COUNT = 8;
/** A frame holds the sound if it has this share of the strongest frame's energy. */
const MIN_ACTIVE_ENERGY_RATIO = 0.05;
/** Alignment compares only the peaks above this prominence, which are few. */
const MIN_PEAK_DB = 6;
const DIGIT_RADIX = 36;

const EMPTY_FRAME: Frame = new Array(BAND_COUNT).fill(0);

/** One string for each frame, with one base-36 digit for each band's prominence in dB. */
export const soundTemplateSchema = z
  .array(
    z
      .string()
      .length(BAND_COUNT)
      .regex(/^[0-9a-i]+$/),
  )
  .min(1)
  .max(MAX_TEMPLATE_FRAME_COUNT);

export type SoundTemplate = z.infer<typeof soundTemplateSchema>;

export function decodeTemplate(template: SoundTemplate): Frame[] {
  return template.map(digits =>
    digits.split('').map(digit => parseInt(digit, DIGIT_RADIX)),
  );
}

function encodeFrame(frame: Frame): string {
  return frame
    .map(valueDb => Math.round(valueDb).toString(DIGIT_RADIX))
    .join('');
}

/** Returns `frameCount` frames from `startIndex`, padded with empty frames where the range exceeds `frames`. */
export function sliceFrames(
  frames: readonly Frame[],
  startIndex: number,
  frameCount: number,
): Frame[] {
  return Array.from(
    { length: frameCount },
    (_, index) => frames[startIndex + index] ?? EMPTY_FRAME,
  );
}

/** The index of `frames` that corresponds to index 0 of `reference`, by cross-correlation. */
export function findOffset(
  reference: readonly Frame[],
  frames: readonly Frame[],
): number {
  const lastIndex = reference.length - 1;
  const correlations: number[] = new Array(lastIndex + frames.length).fill(0);
  reference.forEach((referenceFrame, referenceIndex) => {
    referenceFrame.forEach((valueDb, band) => {
      if (valueDb >= MIN_PEAK_DB) {
        const firstSlot = lastIndex - referenceIndex;
        for (let index = 0; index < frames.length; index++) {
          correlations[firstSlot + index] += valueDb * frames[index][band];
        }
      }
    });
  });
  return correlations.indexOf(Math.max(...correlations)) - lastIndex;
}

/** Of three or more frames, a band that only one of them holds is background noise. */
function mergeFrames(frames: Frame[]): Frame {
  const minCount = frames.length >= 3 ? 2 : 1;
  return computeMeanFrame(frames).map((meanDb, band) => {
    let count = 0;
    for (let index = 0; index < frames.length; index++) {
      count += frames[index][band] > 0 ? 1 : 0;
    }
    return count >= minCount ? meanDb : 0;
  });
}

/** Averages recordings that are aligned and equally long, and keeps the start of the sound. */
export function createTemplate(recordings: Frame[][]): SoundTemplate {
  const frames = recordings[0].map((_, index) =>
    mergeFrames(recordings.map(recording => recording[index])),
  );
  const energies = frames.map(computeEnergy);
  const minEnergy = MIN_ACTIVE_ENERGY_RATIO * Math.max(...energies);
  const activeFlags = energies.map(energy => energy >= minEnergy);
  const startIndex = activeFlags.indexOf(true) - LEADING_FRAME_COUNT;
  const endIndex = activeFlags.lastIndexOf(true) + 1 + TRAILING_FRAME_COUNT;
  const frameCount = Math.min(endIndex - startIndex, MAX_TEMPLATE_FRAME_COUNT);
  return sliceFrames(frames, startIndex, frameCount).map(encodeFrame);
}
