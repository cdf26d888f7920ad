import { applyFft } from '../../../tools/audio/fft';
import { SeededRandom } from '../../../tools/audio/seeded-random';
import { computeFramePowers } from './frame-spectrum';

it('equals the power spectrum of a complex FFT with a Hann window', () => {
  const random = new SeededRandom(1);
  const samples = new Int16Array(300).map(() => random.drawFloat(-9000, 9000));
  const real = new Float64Array(256).map(
    (_, index) => samples[40 + index] * Math.sin((Math.PI * index) / 256) ** 2,
  );
  const imaginary = new Float64Array(256);
  applyFft({ real, imaginary });

  computeFramePowers(samples, 40).forEach((power, bin) => {
    const expectedPower = 4 * (real[bin] ** 2 + imaginary[bin] ** 2);
    expect(power / expectedPower).toBeCloseTo(1, 4);
  });
});
