import { computeLevelDbfs } from '../level';
import { createModelInput, WINDOW_SAMPLE_COUNT } from './model-input';

function normalizeLevel(levelDbfs: number) {
  const samples = new Float32Array(WINDOW_SAMPLE_COUNT).fill(
    10 ** (levelDbfs / 20),
  );
  return computeLevelDbfs(createModelInput(samples, [levelDbfs]));
}

it.each([-65, -40, -3])('scales input at %d dBFS to -24 dBFS', levelDbfs => {
  expect(normalizeLevel(levelDbfs)).toBeCloseTo(-24);
});

it('limits the gain to 45 dB', () => {
  expect(normalizeLevel(-90)).toBeCloseTo(-45);
});

it('precedes a short input with silence', () => {
  const input = createModelInput(Float32Array.of(0.5, 0.25), [-24]);

  expect([...input.slice(WINDOW_SAMPLE_COUNT - 3)]).toEqual([0, 0.5, 0.25]);
});
