import { findRecordings, splitIntoChunks } from '../../dev/fakes/device-sounds';
import {
  CHUNK_SAMPLE_COUNT,
  convertSamplesToMs,
} from '../../src/audio/audio-format';
import {
  Enrollment,
  REQUIRED_RECORDING_COUNT,
  type EnrollmentResult,
} from '../../src/audio/custom-sounds/enrollment';
import {
  SoundMatcher,
  type MatcherSound,
} from '../../src/audio/custom-sounds/sound-matcher';
import { computeLevelDbfs } from '../../src/audio/level';
import { DetectionFilter } from '../../src/features/alerts/detection-filter';
import type { CustomSoundId } from '../../src/features/alerts/sound';
import { DEFAULT_SOUND_RULES } from '../../src/features/alerts/sound-rules';

export type ReplaySound = MatcherSound<CustomSoundId> & { name: string };

/** Plays `files` to an enrollment. Fewer than three files end as "Save it now" does. */
export async function enrollSound(
  files: Int16Array[],
  otherSounds: ReplaySound[],
): Promise<EnrollmentResult<CustomSoundId>> {
  const enrollment = new Enrollment({
    otherSounds,
    yieldThread: async () => {},
  });
  let result: EnrollmentResult<CustomSoundId> = {
    status: 'incomplete',
    problem: null,
  };
  for (const recording of files.flatMap(findRecordings)) {
    result = await enrollment.addRecording(recording);
    if (result.status !== 'incomplete') {
      return result;
    }
  }
  const canFinishEarly =
    files.length < REQUIRED_RECORDING_COUNT &&
    enrollment.getDurationsMs().length > 0;
  return canFinishEarly ? enrollment.finishEarly() : result;
}

/** Streams `pcm` through a new matcher and detection filter with the default rules. */
export function replayScene(
  pcm: Int16Array,
  sounds: ReplaySound[],
): { name: string; timeMs: number }[] {
  const matcher = new SoundMatcher<CustomSoundId>();
  const filter = new DetectionFilter();
  return splitIntoChunks(pcm).flatMap((samples, index) => {
    const startSampleIndex = index * CHUNK_SAMPLE_COUNT;
    const timeMs = convertSamplesToMs(startSampleIndex + CHUNK_SAMPLE_COUNT);
    const match = matcher.matchChunk(
      { samples, startSampleIndex, levelDbfs: computeLevelDbfs(samples) },
      sounds,
    );
    const isAlert =
      match !== null &&
      filter.filterCustomScore(
        { ...match, type: match.id },
        DEFAULT_SOUND_RULES,
        timeMs,
      );
    return isAlert
      ? sounds
          .filter(({ id }) => id === match.id)
          .map(({ name }) => ({ name, timeMs }))
      : [];
  });
}
