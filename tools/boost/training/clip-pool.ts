import { pipeFloats } from '../../audio/run-program';
import type { SeededRandom } from '../../audio/seeded-random';
import type { ClipSynthesizer } from './clip-synthesizer';
import { CLIP_SAMPLE_COUNT } from './frame-layout';
import { TrainingClip } from './training-clip';

const POOL_SIZE = 384;
const CLIPS_PER_REFILL = 48;
/** Creating a clip costs about as much as training on it, so each one is used this often. */
const DRAWS_PER_CLIP = 3;

/** Holds the newest synthesized clips, and replaces the oldest as they are drawn. */
export class ClipPool {
  private clips: TrainingClip[] = [];
  private drawCount = 0;

  constructor(
    private readonly synthesizer: ClipSynthesizer,
    private readonly extractorPath: string,
    private readonly random: SeededRandom,
  ) {}

  drawClip(): TrainingClip {
    if (this.drawCount++ % (CLIPS_PER_REFILL * DRAWS_PER_CLIP) === 0) {
      this.clips = [...this.clips, ...this.createClips()].slice(-POOL_SIZE);
    }
    return this.random.drawItem(this.clips);
  }

  private createClips(): TrainingClip[] {
    const samples = new Float32Array(2 * CLIPS_PER_REFILL * CLIP_SAMPLE_COUNT);
    for (let index = 0; index < CLIPS_PER_REFILL; index++) {
      const { mixture, target } = this.synthesizer.createClip();
      samples.set(mixture, 2 * index * CLIP_SAMPLE_COUNT);
      samples.set(target, (2 * index + 1) * CLIP_SAMPLE_COUNT);
    }
    const frames = pipeFloats(
      this.extractorPath,
      [String(CLIP_SAMPLE_COUNT)],
      samples,
    );
    const length = frames.length / CLIPS_PER_REFILL;
    return Array.from(
      { length: CLIPS_PER_REFILL },
      (_, index) =>
        new TrainingClip(frames.subarray(index * length, (index + 1) * length)),
    );
  }
}
