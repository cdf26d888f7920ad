/* eslint-disable no-bitwise */

export interface ComplexSignal {
  real: Float64Array;
  imaginary: Float64Array;
}

function reverseIndexBits(values: Float64Array): void {
  let reversedIndex = 0;
  for (let index = 1; index < values.length; index++) {
    // Increments reversedIndex, carrying from the highest bit downwards.
    let bit = values.length >> 1;
    for (; reversedIndex & bit; bit >>= 1) {
      reversedIndex ^= bit;
    }
    reversedIndex ^= bit;
    if (index < reversedIndex) {
      const value = values[index];
      values[index] = values[reversedIndex];
      values[reversedIndex] = value;
    }
  }
}

/** In-place radix-2 FFT. The signal's length must be a power of two. */
export function applyFft({ real, imaginary }: ComplexSignal): void {
  reverseIndexBits(real);
  reverseIndexBits(imaginary);
  for (let halfSize = 1; halfSize < real.length; halfSize *= 2) {
    const stepReal = Math.cos(Math.PI / halfSize);
    const stepImaginary = -Math.sin(Math.PI / halfSize);
    for (let start = 0; start < real.length; start += 2 * halfSize) {
      let twiddleReal = 1;
      let twiddleImaginary = 0;
      for (let even = start; even < start + halfSize; even++) {
        const odd = even + halfSize;
        const oddReal =
          real[odd] * twiddleReal - imaginary[odd] * twiddleImaginary;
        const oddImaginary =
          real[odd] * twiddleImaginary + imaginary[odd] * twiddleReal;
        real[odd] = real[even] - oddReal;
        imaginary[odd] = imaginary[even] - oddImaginary;
        real[even] += oddReal;
        imaginary[even] += oddImaginary;
        const nextTwiddleReal =
          twiddleReal * stepReal - twiddleImaginary * stepImaginary;
        twiddleImaginary =
          twiddleReal * stepImaginary + twiddleImaginary * stepReal;
        twiddleReal = nextTwiddleReal;
      }
    }
  }
}
