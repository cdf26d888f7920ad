import { applyRoomResponse, computeRms, mixNoise } from './augmentation';

describe('mixNoise', () => {
  it('adds noise at the requested SNR', () => {
    const audio = new Float32Array(100).fill(0.5);

    const mixture = mixNoise(audio, Float32Array.of(3, -1, 2), 20);

    expect(computeRms(mixture.map(sample => sample - 0.5))).toBeCloseTo(0.05);
  });

  it('leaves the audio unchanged when the noise is silent', () => {
    const audio = Float32Array.of(0.5, -0.25);

    expect(mixNoise(audio, new Float32Array(4), 10)).toEqual(audio);
  });
});

describe('applyRoomResponse', () => {
  it('turns a delayed impulse into the delayed room response', () => {
    const impulse = Float32Array.of(0, 1, 0, 0, 0);

    const output = applyRoomResponse(impulse, Float32Array.of(4, 0, -3));

    expect([...output]).toEqual(
      [0, 0.8, 0, -0.6, 0].map(sample => expect.closeTo(sample)),
    );
  });
});
