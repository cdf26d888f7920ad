import { scaleVector, sumVectors } from '../../../audio/embedding/vector-math';
import type { Block } from './blocks';
import { computeSimilarity } from './similarity';
import { USER_VOICE_ID } from './speaker-timeline';
import {
  addToVoice,
  getOtherVoices,
  labelBlocks,
  SPEAKER_SIMILARITY_THRESHOLD,
  type Voice,
  type VoiceSet,
} from './voice-set';

/** Means over many segments are precise, so they must agree more than a segment and a mean. */
const MERGE_OFFSET = 0.3;
const MIN_VOICE_BLOCK_COUNT = 20;
const ITERATION_COUNT = 3;

function isRemovable({ corrections }: VoiceSet, { id }: Voice): boolean {
  return (
    id !== USER_VOICE_ID &&
    !corrections.confirmedVoiceIds.includes(id) &&
    !corrections.joinedVoiceIds.some(ids => ids.length > 1 && ids.includes(id))
  );
}

function removeVoice(voiceSet: VoiceSet, { id }: Voice): VoiceSet {
  const voices = voiceSet.voices.filter(voice => voice.id !== id);
  return { ...voiceSet, voices };
}

/** The voice with more speech keeps its identifier, so that the fewest labels change. */
function mergeSimilarVoices(voiceSet: VoiceSet): VoiceSet {
  const voices = getOtherVoices(voiceSet);
  const [pair] = voices
    .filter(source => isRemovable(voiceSet, source))
    .flatMap(source =>
      voices
        .filter(
          target =>
            target !== source &&
            (target.blockCount >= source.blockCount ||
              !isRemovable(voiceSet, target)),
        )
        .map(target => ({
          source,
          target,
          similarity: computeSimilarity(
            source.sum,
            MERGE_OFFSET,
            target.sum,
            MERGE_OFFSET,
          ),
        })),
    )
    .filter(({ similarity }) => similarity >= SPEAKER_SIMILARITY_THRESHOLD)
    .sort((first, second) => second.similarity - first.similarity);
  if (pair === undefined) {
    return voiceSet;
  }
  const { source, target } = pair;
  return mergeSimilarVoices(
    addToVoice(
      removeVoice(voiceSet, source),
      target.id,
      source.sum,
      source.blockCount,
    ),
  );
}

function removeBriefVoices(voiceSet: VoiceSet): VoiceSet {
  const briefVoices = voiceSet.voices.filter(
    voice =>
      voice.blockCount < MIN_VOICE_BLOCK_COUNT && isRemovable(voiceSet, voice),
  );
  return briefVoices.length < getOtherVoices(voiceSet).length
    ? briefVoices.reduce(removeVoice, voiceSet)
    : voiceSet;
}

export function refineLabels(liveVoiceSet: VoiceSet, blocks: Block[]): Voice[] {
  let voiceSet = removeBriefVoices(mergeSimilarVoices(liveVoiceSet));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    labelBlocks(voiceSet, blocks).forEach((voiceId, index) => {
      blocks[index].voiceId = voiceId;
    });
    voiceSet = {
      ...voiceSet,
      voices: voiceSet.voices.map(voice => {
        const vectors = blocks
          .filter(({ voiceId }) => voiceId === voice.id)
          .map(({ voiceVector }) => voiceVector);
        const sum = sumVectors([scaleVector(voice.sum, 0.2), ...vectors]);
        return { ...voice, sum };
      }),
    };
  }
  return voiceSet.voices;
}
