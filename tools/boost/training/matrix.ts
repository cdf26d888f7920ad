import koffi from 'koffi';

const LIBRARY_NAME =
  process.platform === 'darwin'
    ? '/System/Library/Frameworks/Accelerate.framework/Accelerate'
    : 'libopenblas.so.0';
const ROW_MAJOR = 101;
const NOT_TRANSPOSED = 111;
const TRANSPOSED = 112;

// The matrices are too small to gain from threads.
process.env.OPENBLAS_NUM_THREADS = '1';
const sgemm = koffi
  .load(LIBRARY_NAME)
  .func(
    'void cblas_sgemm(int, int, int, int, int, int, float, const float *, int, const float *, int, float, float *, int)',
  );

/** Row-major float32 values. Transposes and row ranges share them with their source. */
export class Matrix {
  constructor(
    readonly rowCount: number,
    readonly columnCount: number,
    readonly values: Float32Array = new Float32Array(rowCount * columnCount),
    private readonly isTransposed = false,
  ) {}

  /** The result can only be a factor of `addProduct`. */
  transpose(): Matrix {
    const { rowCount, columnCount, values, isTransposed } = this;
    return new Matrix(columnCount, rowCount, values, !isTransposed);
  }

  sliceRows(startRow: number, rowCount: number): Matrix {
    const { columnCount, values } = this;
    const start = startRow * columnCount;
    const slice = values.subarray(start, start + rowCount * columnCount);
    return new Matrix(rowCount, columnCount, slice);
  }

  /** Sets this matrix to `ownScale * this + productScale * left * right`. */
  addProduct(
    left: Matrix,
    right: Matrix,
    ownScale = 1,
    productScale = 1,
  ): void {
    sgemm(
      ROW_MAJOR,
      left.isTransposed ? TRANSPOSED : NOT_TRANSPOSED,
      right.isTransposed ? TRANSPOSED : NOT_TRANSPOSED,
      this.rowCount,
      this.columnCount,
      left.columnCount,
      productScale,
      left.values,
      left.isTransposed ? left.rowCount : left.columnCount,
      right.values,
      right.isTransposed ? right.rowCount : right.columnCount,
      ownScale,
      this.values,
      this.columnCount,
    );
  }
}
