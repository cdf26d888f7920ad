import { computeLevelDbfs } from './level';

it.each([
  ['16-bit samples', Int16Array.of(16_384, -16_384)],
  ['floats', Float32Array.of(0.5, -0.5)],
])('measures half of full scale in %s as -6 dBFS', (_name, samples) => {
  expect(computeLevelDbfs(samples)).toBeCloseTo(-6.02);
});

it.each([
  ['zeros', new Int16Array(8)],
  ['no samples', new Float32Array(0)],
  ['a level below the floor', Float32Array.of(1e-9)],
])('reports -100 dBFS for %s', (_name, samples) => {
  expect(computeLevelDbfs(samples)).toBe(-100);
});
