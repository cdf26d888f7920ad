/** The parts of TensorFlow Lite's schema.fbs that the speaker model uses. */

/** `code` is the BuiltinOperator value; `optionsType` is the BuiltinOptions union id. */
export const OPERATORS = {
  ADD: { code: 0, optionsType: 11 },
  CONCATENATION: { code: 2, optionsType: 10 },
  CONV_2D: { code: 3, optionsType: 1 },
  DEPTHWISE_CONV_2D: { code: 4, optionsType: 2 },
  MUL: { code: 18, optionsType: 21 },
  RESHAPE: { code: 22, optionsType: 0 },
  SOFTMAX: { code: 25, optionsType: 9 },
  TANH: { code: 28, optionsType: 0 },
  TRANSPOSE: { code: 39, optionsType: 0 },
  MEAN: { code: 40, optionsType: 27 },
  SUB: { code: 41, optionsType: 28 },
  DIV: { code: 42, optionsType: 29 },
  EXP: { code: 47, optionsType: 0 },
  MAXIMUM: { code: 55, optionsType: 0 },
  LOG: { code: 73, optionsType: 0 },
  SQRT: { code: 75, optionsType: 0 },
  MIRROR_PAD: { code: 100, optionsType: 77 },
  GELU: { code: 150, optionsType: 116 },
};

export type OperatorName = keyof typeof OPERATORS;

export const PADDING = { SAME: 0, VALID: 1 };
export const TENSOR_TYPE = { FLOAT32: 0, INT32: 2 };

export interface TableField {
  type: 'int8' | 'int32' | 'float32' | 'offset';
  value: number;
}

/** A FlatBuffers table: one entry per slot, null where the schema's default applies. */
export type TableFields = (TableField | null)[];

export interface GraphTensor {
  index: number;
  shape: number[];
  /** Present only in constant tensors. */
  values?: Float32Array | Int32Array;
}

export interface GraphOperator {
  name: OperatorName;
  inputs: GraphTensor[];
  output: GraphTensor;
  options: TableFields;
}

export interface GraphDefinition {
  tensors: GraphTensor[];
  operators: GraphOperator[];
  input: GraphTensor;
  output: GraphTensor;
}
