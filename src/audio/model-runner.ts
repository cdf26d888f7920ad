/** A TFLite model with one fixed-shape float32 input and one float32 output. */
export interface ModelRunner {
  /** Loads the model once. A call after a failed load tries again. */
  loadModel(): Promise<void>;
  /**
   * Loads the model if necessary and resolves to a copy of its output. Calls
   * run one at a time; `input` must stay unchanged until the call settles.
   */
  runModel(input: Float32Array): Promise<Float32Array>;
}
