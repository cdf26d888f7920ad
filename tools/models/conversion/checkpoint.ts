import checkpointIndex from './checkpoint-index.json';

export interface Weights {
  shape: number[];
  /** Row-major. */
  values: Float32Array;
}

export type WeightReader = (name: string) => Weights;

const TENSOR_LOCATIONS: Record<
  string,
  { shape: number[]; byteOffset: number }
> = checkpointIndex;

function countElements(shape: number[]): number {
  return shape.reduce((count, size) => count * size, 1);
}

/**
 * The PyTorch checkpoint is an uncompressed ZIP archive with a pinned hash, so
 * every float32 tensor is at a fixed offset and no pickle has to be evaluated.
 */
export function createWeightReader(checkpoint: Uint8Array): WeightReader {
  return name => {
    const { shape, byteOffset } = TENSOR_LOCATIONS[name];
    const byteLength = countElements(shape) * Float32Array.BYTES_PER_ELEMENT;
    const bytes = new Uint8Array(
      checkpoint.subarray(byteOffset, byteOffset + byteLength),
    );
    return { shape, values: new Float32Array(bytes.buffer) };
  };
}
