import {
  normalizeVector,
  scaleVector,
  sumVectors,
} from '../../../audio/embedding/vector-math';
import { splitIntoRuns, type Block } from './blocks';
import { clusterSegments, mergeClusters, type Cluster } from './clustering';
import { computeMatchMargins, type KnownPerson } from './person-matching';
import { summarizeSegment } from './similarity';
import { USER_VOICE_ID, type VoiceId } from './speaker-timeline';
import {
  countFreeSlots,
  isDistinctVoice,
  labelBlocks,
  matchesProfile,
  type Voice,
  type VoiceSet,
} from './voice-set';

const MIN_SEGMENT_BLOCK_COUNT = 10;
const MIN_VOICE_BLOCK_COUNT = 35;
/** Two segments agree less than a segment and a running mean. */
const PAIR_OFFSET_CHANGE = 0.015;
/** For the stricter clustering of a cluster that resembles a remembered person. */
const PERSON_OFFSET_CHANGE = -0.12;
/** Speech with a lower match margin is not the person's. */
const MIN_RESEMBLANCE_MARGIN = -0.11;
const MIN_PART_BLOCK_COUNT = 25;
const ITERATION_COUNT = 2;
/** The weight of a voice's previous mean in its next one, in blocks. */
const PREVIOUS_MEAN_WEIGHT = 10;

interface Candidate extends Cluster {
  /** Split from a remembered person's cluster. Dropping it would join the two again. */
  isSeparated?: boolean;
}

/** The live voices of a cluster's segments, by descending duration. */
function rankLiveVoices({ members }: Cluster): VoiceId[] {
  const blockCounts = new Map<VoiceId, number>();
  for (const { voiceId, blockCount } of members) {
    if (voiceId !== null && voiceId !== USER_VOICE_ID) {
      blockCounts.set(voiceId, (blockCounts.get(voiceId) ?? 0) + blockCount);
    }
  }
  return [...blockCounts]
    .sort((first, second) => second[1] - first[1])
    .map(([voiceId]) => voiceId);
}

/** A cluster continues the live voice that it overlaps most, so that speakers keep their numbers. */
function createVoices(clusters: Candidate[], liveSet: VoiceSet): Voice[] {
  const usedIds = new Set(liveSet.corrections.confirmedVoiceIds);
  const newIds = Array.from(
    { length: countFreeSlots(liveSet) },
    (_, index) => liveSet.nextVoiceId + index,
  );
  const userVoices = liveSet.voices.filter(({ id }) => id === USER_VOICE_ID);
  const voices: Voice[] = [];
  for (const cluster of clusters.sort(
    (first, second) => second.blockCount - first.blockCount,
  )) {
    const { sum, blockCount, noisyBlockCount, confirmedId, members } = cluster;
    const isReliable =
      cluster.isSeparated ||
      blockCount >= MIN_VOICE_BLOCK_COUNT ||
      isDistinctVoice(
        { ...liveSet, voices: [...userVoices, ...voices] },
        { ...members[0], sum, blockCount },
      );
    const candidateIds = isReliable
      ? [...rankLiveVoices(cluster), ...newIds]
      : [];
    const id = confirmedId ?? candidateIds.find(other => !usedIds.has(other));
    if (id !== undefined) {
      usedIds.add(id);
      voices.push({ id, sum, blockCount, noisyBlockCount });
    }
  }
  return voices;
}

/** Splits off the parts of a remembered person's cluster that do not match that person. */
function separateStrangers(
  cluster: Cluster,
  people: KnownPerson[],
): Candidate[] {
  const margins = computeMatchMargins(cluster, people);
  const bestMargin = Math.max(...margins);
  if (cluster.confirmedId !== null || bestMargin < MIN_RESEMBLANCE_MARGIN) {
    return [cluster];
  }
  const person = people[margins.indexOf(bestMargin)];
  const parts = clusterSegments(cluster.members, [], PERSON_OFFSET_CHANGE);
  const strangerParts = parts.filter(
    part =>
      part.blockCount >= MIN_PART_BLOCK_COUNT &&
      computeMatchMargins(part, [person])[0] < MIN_RESEMBLANCE_MARGIN,
  );
  const personParts = parts.filter(part => !strangerParts.includes(part));
  if (strangerParts.length === 0 || personParts.length === 0) {
    return [cluster];
  }
  return [personParts, strangerParts].map(group => {
    const part = group.reduce(mergeClusters);
    return { ...part, isSeparated: part.blockCount >= MIN_PART_BLOCK_COUNT };
  });
}

/** Clusters the other speakers' segments again, now that all of them are known. */
function reclusterVoices(
  liveSet: VoiceSet,
  blocks: Block[],
  people: KnownPerson[],
): Voice[] {
  const { confirmedVoiceIds } = liveSet.corrections;
  const segments = splitIntoRuns(
    blocks,
    blocks.map(block => block.segmentIndex),
  )
    .filter(({ segment }) => segment.length >= MIN_SEGMENT_BLOCK_COUNT)
    .map(({ segment }) => ({
      ...summarizeSegment(segment),
      voiceId: segment[Math.floor(segment.length / 2)].voiceId,
    }))
    .filter(
      summary =>
        !matchesProfile(liveSet, summary) &&
        !(
          summary.voiceId === USER_VOICE_ID &&
          confirmedVoiceIds.includes(USER_VOICE_ID)
        ),
    );
  const voices = createVoices(
    clusterSegments(segments, confirmedVoiceIds, PAIR_OFFSET_CHANGE).flatMap(
      cluster => separateStrangers(cluster, people),
    ),
    liveSet,
  );
  if (voices.length === 0) {
    return liveSet.voices;
  }
  const keptVoices = liveSet.voices.filter(
    ({ id }) =>
      (id === USER_VOICE_ID || confirmedVoiceIds.includes(id)) &&
      !voices.some(voice => voice.id === id),
  );
  return [...keptVoices, ...voices];
}

function reestimateVoice(voice: Voice, blocks: Block[]): Voice {
  const { id, sum } = voice;
  return {
    ...voice,
    sum: sumVectors([
      scaleVector(normalizeVector(sum), PREVIOUS_MEAN_WEIGHT),
      ...blocks
        .filter(({ voiceId }) => voiceId === id)
        .map(({ voiceVector }) => voiceVector),
    ]),
  };
}

/** Relabels the committed speech `blocks` in place, and returns the final voices. */
export function refineLabels(
  liveSet: VoiceSet,
  blocks: Block[],
  people: KnownPerson[],
): Voice[] {
  let voices = reclusterVoices(liveSet, blocks, people);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    labelBlocks({ ...liveSet, voices }, blocks).forEach((voiceId, index) => {
      blocks[index].voiceId = voiceId;
    });
    voices = voices.map(voice => reestimateVoice(voice, blocks));
  }
  return voices;
}
