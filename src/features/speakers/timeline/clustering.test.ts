import fc from 'fast-check';
import { clusterSegments } from './clustering';

function createSegment(direction: number[], voiceId: number, blockCount = 30) {
  const sum = Float32Array.from(direction);
  return { sum, blockCount, noisyBlockCount: 0, offset: 0.52, voiceId };
}

function getVoiceIds(clusters: ReturnType<typeof clusterSegments>) {
  return clusters
    .map(({ members }) => members.map(({ voiceId }) => voiceId).sort())
    .sort();
}

it('merges similar segments of two live voices', () => {
  const segments = [createSegment([1, 0], 1), createSegment([1, 1], 2)];

  expect(getVoiceIds(clusterSegments(segments, [], 0))).toEqual([[1, 2]]);
});

it('separates dissimilar segments of one live voice', () => {
  const segments = [createSegment([1, 0], 1), createSegment([0, 1], 1)];

  expect(getVoiceIds(clusterSegments(segments, [], 0))).toEqual([[1], [1]]);
});

describe('segments with a cosine of 0.5', () => {
  function clusterPair(blockCount: number) {
    const segments = [
      createSegment([1, 1, 0], 1, blockCount),
      createSegment([1, 0, 1], 2, blockCount),
    ];
    return getVoiceIds(clusterSegments(segments, [], 0));
  }

  it('merge if each has 3 s of speech', () => {
    expect(clusterPair(30)).toEqual([[1, 2]]);
  });

  it('stay separate if each has 20 s of speech', () => {
    expect(clusterPair(200)).toEqual([[1], [2]]);
  });
});

it('never merges two confirmed voices', () => {
  const segments = [createSegment([1, 0], 1), createSegment([1, 0], 2)];

  expect(getVoiceIds(clusterSegments(segments, [1, 2], 0))).toEqual([[1], [2]]);
});

it('never separates the segments of a confirmed voice', () => {
  const segments = [createSegment([1, 0], 1), createSegment([0, 1], 1)];

  expect(getVoiceIds(clusterSegments(segments, [1], 0))).toEqual([[1, 1]]);
});

it('puts every segment in exactly one cluster', () => {
  const value = fc.integer({ min: -2, max: 2 });
  const segment = fc
    .tuple(fc.tuple(value, value, value), fc.integer({ min: 1, max: 4 }))
    .map(([direction, voiceId]) => createSegment(direction, voiceId));

  fc.assert(
    fc.property(fc.array(segment, { maxLength: 20 }), segments => {
      const members = clusterSegments(segments, [1, 2], 0).flatMap(
        cluster => cluster.members,
      );

      expect(members.map(member => segments.indexOf(member)).sort()).toEqual(
        [...segments.keys()].sort(),
      );
    }),
    { seed: 1 },
  );
});
