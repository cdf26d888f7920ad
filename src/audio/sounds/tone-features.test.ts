import {
  convertToPcm,
  createGate,
  synthesizeTone,
  T4_SEGMENTS_MS,
  type Contour,
} from '../../../tools/sounds/synthesis/signals';
import { CHUNK_SAMPLE_COUNT } from '../audio-format';
import { WINDOW_CHUNK_COUNT } from './model-input';
import { Spectrogram } from './spectrogram';
import { computeToneFeatures, isLongPiezoTone } from './tone-features';

/** The features of one window of a tone whose amplitude follows `gate`. */
function describeTone(gate: Contour, pitchHz = 3200) {
  const tone = synthesizeTone({
    durationMs: 1000,
    pitchHz,
    harmonics: [0.1],
    gate,
  });
  const pcm = convertToPcm(tone);
  const spectrogram = new Spectrogram();
  for (let index = 0; index < pcm.length; index += CHUNK_SAMPLE_COUNT) {
    spectrogram.addChunk(pcm.subarray(index, index + CHUNK_SAMPLE_COUNT));
  }
  return computeToneFeatures(
    spectrogram.getFrameSpectra(0, spectrogram.endFrameIndex),
    spectrogram.getNewestChunkSpectra(WINDOW_CHUNK_COUNT),
  );
}

describe('isLongPiezoTone', () => {
  it('accepts a beep of 0.5 s', () => {
    expect(isLongPiezoTone(describeTone(createGate([500, 500])))).toBe(true);
  });

  it('accepts a long beep whose middle is 10 dB below its start and end', () => {
    const gate: Contour = timeMs => (timeMs < 80 || timeMs > 920 ? 1 : 0.3);

    expect(isLongPiezoTone(describeTone(gate))).toBe(true);
  });

  it('rejects the short beeps of T4', () => {
    expect(isLongPiezoTone(describeTone(createGate(T4_SEGMENTS_MS)))).toBe(
      false,
    );
  });

  it('rejects a long beep at 1 kHz', () => {
    expect(isLongPiezoTone(describeTone(() => 1, 1000))).toBe(false);
  });
});
