import { Builder } from 'flatbuffers';
import { OPERATORS, TENSOR_TYPE } from './tflite-schema';
import type {
  GraphDefinition,
  GraphOperator,
  GraphTensor,
  OperatorName,
  TableField,
  TableFields,
} from './tflite-schema';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const BUFFER_ALIGNMENT_BYTES = 16;
const MAX_DEPRECATED_OPERATOR_CODE = 127;
const EMPTY_BUFFER_INDEX = 0;
const OPERATOR_NAMES = Object.keys(OPERATORS) as OperatorName[];

function writeTable(builder: Builder, fields: TableFields): number {
  builder.startObject(fields.length);
  fields.forEach((field, slot) => {
    switch (field?.type) {
      case 'int8':
        return builder.addFieldInt8(slot, field.value, 0);
      case 'int32':
        return builder.addFieldInt32(slot, field.value, 0);
      case 'float32':
        return builder.addFieldFloat32(slot, field.value, 0);
      case 'offset':
        return builder.addFieldOffset(slot, field.value, 0);
    }
  });
  return builder.endObject();
}

function writeVector(
  builder: Builder,
  values: number[],
  method: 'addInt32' | 'addOffset',
): TableField {
  builder.startVector(4, values.length, 4);
  values.toReversed().forEach(value => builder[method](value));
  return { type: 'offset', value: builder.endVector() };
}

function writeTensorIndexes(
  builder: Builder,
  tensors: GraphTensor[],
): TableField {
  return writeVector(
    builder,
    tensors.map(tensor => tensor.index),
    'addInt32',
  );
}

/** Slots: data. */
function writeBuffer(builder: Builder, { values }: GraphTensor): number {
  if (!values) {
    return writeTable(builder, []);
  }
  builder.prep(BUFFER_ALIGNMENT_BYTES, values.byteLength);
  const data = builder.createByteVector(
    new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
  );
  return writeTable(builder, [{ type: 'offset', value: data }]);
}

/** Slots: shape, type, buffer, name. */
function writeTensor(
  builder: Builder,
  { index, shape, values }: GraphTensor,
): number {
  return writeTable(builder, [
    writeVector(builder, shape, 'addInt32'),
    {
      type: 'int8',
      value:
        values instanceof Int32Array ? TENSOR_TYPE.INT32 : TENSOR_TYPE.FLOAT32,
    },
    { type: 'int32', value: values ? index + 1 : EMPTY_BUFFER_INDEX },
    { type: 'offset', value: builder.createString(`tensor_${index}`) },
  ]);
}

/** Slots: opcode_index, inputs, outputs, builtin_options_type, builtin_options. */
function writeOperator(builder: Builder, operator: GraphOperator): number {
  const { optionsType } = OPERATORS[operator.name];
  return writeTable(builder, [
    { type: 'int32', value: OPERATOR_NAMES.indexOf(operator.name) },
    writeTensorIndexes(builder, operator.inputs),
    writeTensorIndexes(builder, [operator.output]),
    { type: 'int8', value: optionsType },
    optionsType === 0
      ? null
      : { type: 'offset', value: writeTable(builder, operator.options) },
  ]);
}

/** Slots: deprecated_builtin_code, custom_code, version, builtin_code. */
function writeOperatorCode(builder: Builder, name: OperatorName): number {
  const { code } = OPERATORS[name];
  return writeTable(builder, [
    { type: 'int8', value: Math.min(code, MAX_DEPRECATED_OPERATOR_CODE) },
    null,
    { type: 'int32', value: 1 },
    { type: 'int32', value: code },
  ]);
}

/** Slots: tensors, inputs, outputs, operators. */
function writeSubgraph(builder: Builder, graph: GraphDefinition): number {
  const tensors = graph.tensors.map(tensor => writeTensor(builder, tensor));
  const operators = graph.operators.map(operator =>
    writeOperator(builder, operator),
  );
  return writeTable(builder, [
    writeVector(builder, tensors, 'addOffset'),
    writeTensorIndexes(builder, [graph.input]),
    writeTensorIndexes(builder, [graph.output]),
    writeVector(builder, operators, 'addOffset'),
  ]);
}

/** Returns the bytes of a .tflite file. */
export function serializeTflite(graph: GraphDefinition): Uint8Array {
  const builder = new Builder();
  const emptyBuffer = writeTable(builder, []);
  const buffers = graph.tensors.map(tensor => writeBuffer(builder, tensor));
  const operatorCodes = OPERATOR_NAMES.map(name =>
    writeOperatorCode(builder, name),
  );
  // Slots: version, operator_codes, subgraphs, description, buffers.
  const model = writeTable(builder, [
    { type: 'int32', value: SCHEMA_VERSION },
    writeVector(builder, operatorCodes, 'addOffset'),
    writeVector(builder, [writeSubgraph(builder, graph)], 'addOffset'),
    null,
    writeVector(builder, [emptyBuffer, ...buffers], 'addOffset'),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
