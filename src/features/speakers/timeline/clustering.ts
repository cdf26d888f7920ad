import {
  accumulateVector,
  computeCosineSimilarity,
  computeDotProduct,
  scaleVector,
} from '../../../audio/embedding/vector-math';
import {
  combineSummaries,
  computeAttenuation,
  createComparisonVector,
  SPEAKER_SIMILARITY_THRESHOLD,
  type SegmentSummary,
  type SpeechSummary,
} from './similarity';
import type { VoiceId } from './speaker-timeline';

/** Added to the similarity of two segments of one live voice, so that labels change only for a clear reason. */
const LIVE_VOICE_BONUS = 0.01;
/** The cosine that the means of two long clusters must reach to merge. */
const MIN_MEAN_COSINE = 0.75;
const HALF_NOISE_BLOCK_COUNT = 40;

export interface LabelledSummary extends SegmentSummary {
  voiceId: VoiceId | null;
}

export interface Cluster extends SpeechSummary {
  members: LabelledSummary[];
  /** The members' comparison vectors, weighted by duration. The dot product of two means is the average over all pairs. */
  mean: Float32Array;
  /** The voice that the user has confirmed, if the cluster holds one. */
  confirmedId: VoiceId | null;
}

function createCluster(
  members: LabelledSummary[],
  confirmedId: VoiceId | null,
  getVector: (member: LabelledSummary) => number[],
): Cluster {
  const summary = combineSummaries(members);
  const [mean, ...others] = members.map(member =>
    scaleVector(getVector(member), member.blockCount / summary.blockCount),
  );
  others.forEach(vector => accumulateVector(mean, vector));
  return { ...summary, members, mean, confirmedId };
}

export function mergeClusters(first: Cluster, second: Cluster): Cluster {
  const blockCount = first.blockCount + second.blockCount;
  const mean = scaleVector(first.mean, first.blockCount / blockCount);
  accumulateVector(mean, second.mean, second.blockCount / blockCount);
  return {
    ...combineSummaries([first, second]),
    members: [...first.members, ...second.members],
    mean,
    confirmedId: first.confirmedId ?? second.confirmedId,
  };
}

/**
 * Average linkage ignores that a mean's variance falls with duration. The means of
 * long clusters separate two voices whose single segments reach the threshold.
 */
function hasDistinctMeans(first: Cluster, second: Cluster): boolean {
  return (
    computeCosineSimilarity(first.sum, second.sum) <
    MIN_MEAN_COSINE *
      computeAttenuation(first.blockCount, HALF_NOISE_BLOCK_COUNT) *
      computeAttenuation(second.blockCount, HALF_NOISE_BLOCK_COUNT)
  );
}

/** The most similar of `candidates` that reaches the threshold. Two confirmed voices never merge. */
function findNeighbor(cluster: Cluster, candidates: Set<Cluster>) {
  let neighbor: Cluster | undefined;
  let bestSimilarity = SPEAKER_SIMILARITY_THRESHOLD;
  for (const other of candidates) {
    if (
      other !== cluster &&
      (cluster.confirmedId === null || other.confirmedId === null)
    ) {
      const similarity = computeDotProduct(cluster.mean, other.mean);
      if (similarity > bestSimilarity && !hasDistinctMeans(cluster, other)) {
        bestSimilarity = similarity;
        neighbor = other;
      }
    }
  }
  return neighbor;
}

/**
 * Average-linkage clustering by the nearest-neighbor chain algorithm, which is
 * quadratic in the segment count. The segments of a confirmed voice stay together.
 * `offsetChange` is added to each segment's offset: a higher one gives fewer clusters.
 */
export function clusterSegments(
  segments: LabelledSummary[],
  confirmedIds: VoiceId[],
  offsetChange: number,
): Cluster[] {
  const voiceIds = [...new Set(segments.map(({ voiceId }) => voiceId))];
  const getVector = ({ sum, offset, voiceId }: LabelledSummary) => [
    ...createComparisonVector(sum, offset + offsetChange),
    ...voiceIds.map(id => (id === voiceId ? Math.sqrt(LIVE_VOICE_BONUS) : 0)),
  ];
  const open = new Set<Cluster>();
  for (const id of voiceIds) {
    const members = segments.filter(({ voiceId }) => voiceId === id);
    if (id !== null && confirmedIds.includes(id)) {
      open.add(createCluster(members, id, getVector));
    } else {
      members.forEach(member =>
        open.add(createCluster([member], null, getVector)),
      );
    }
  }

  const finished: Cluster[] = [];
  const chain: Cluster[] = [];
  while (open.size > 0) {
    const cluster = chain.pop() ?? [...open][0];
    const neighbor = findNeighbor(cluster, open);
    if (neighbor === undefined) {
      open.delete(cluster);
      finished.push(cluster);
    } else if (chain.includes(neighbor)) {
      chain.splice(chain.indexOf(neighbor));
      open.delete(cluster);
      open.delete(neighbor);
      open.add(mergeClusters(cluster, neighbor));
    } else {
      chain.push(cluster, neighbor);
    }
  }
  return finished;
}
