import { logError } from '../../logging/log';

/** "GGUF" as a little-endian integer. */
const MAGIC_NUMBER = 0x46554747;
const SUPPORTED_VERSIONS = [2, 3];
const PREAMBLE_BYTE_COUNT = 8;
const STRING_TYPE = 8;
const ARRAY_TYPE = 9;

/** A header holds the vocabulary, which takes about half of this in the largest models. */
export const MAX_HEADER_BYTE_COUNT = 32 * 1024 * 1024;

/** The byte count of each fixed-size metadata type, by type id. */
const SCALAR_BYTE_COUNTS: Record<number, number> = {
  0: 1,
  1: 1,
  2: 2,
  3: 2,
  4: 4,
  5: 4,
  6: 4,
  7: 1,
  10: 8,
  11: 8,
  12: 8,
};

/** The bits per weight of the common tensor types, by ggml type id. No type has fewer than 1. */
const TENSOR_BIT_COUNTS: Record<number, number> = {
  0: 32, // F32
  1: 16, // F16
  2: 4.5, // Q4_0
  3: 5, // Q4_1
  6: 5.5, // Q5_0
  7: 6, // Q5_1
  8: 8.5, // Q8_0
  10: 2.625, // Q2_K
  11: 3.4375, // Q3_K
  12: 4.5, // Q4_K
  13: 5.5, // Q5_K
  14: 6.5625, // Q6_K
  30: 16, // BF16
};

/** Reads little-endian values in sequence. A read past the end throws a RangeError. */
function createReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  const skipBytes = (byteCount: number) => void (offset += byteCount);
  function readUint32(): number {
    skipBytes(4);
    return view.getUint32(offset - 4, true);
  }
  const readUint64 = () => readUint32() + readUint32() * 2 ** 32;
  const skipString = () => skipBytes(readUint64());
  return { readUint32, readUint64, skipBytes, skipString, getOffset: () => offset };
}

type Reader = ReturnType<typeof createReader>;

function skipMetadataEntry(reader: Reader): void {
  reader.skipString();
  const entryType = reader.readUint32();
  const valueType = entryType === ARRAY_TYPE ? reader.readUint32() : entryType;
  const valueCount = entryType === ARRAY_TYPE ? reader.readUint64() : 1;
  const scalarByteCount = SCALAR_BYTE_COUNTS[valueType];

  if (scalarByteCount) reader.skipBytes(scalarByteCount * valueCount);
  else if (valueType !== STRING_TYPE) throw new RangeError(`unknown valueType ${valueType}`);
  else for (let index = 0; index < valueCount; index++) reader.skipString();
}

/** Returns where the tensor's data ends, relative to the start of the data section. */
function readTensorEnd(reader: Reader): number {
  reader.skipString();
  const dimensionCount = reader.readUint32();
  let weightCount = 1;
  for (let index = 0; index < dimensionCount; index++) weightCount *= reader.readUint64();
  const bitCount = TENSOR_BIT_COUNTS[reader.readUint32()] ?? 1;
  return reader.readUint64() + (weightCount * bitCount) / 8;
}

/** A lower bound of the file's size, which leaves out only the alignment padding. */
function readRequiredByteCount(reader: Reader): number {
  const tensorCount = reader.readUint64();
  const entryCount = reader.readUint64();
  if (tensorCount === 0) throw new RangeError('tensorCount must be positive, got 0');
  for (let index = 0; index < entryCount; index++) skipMetadataEntry(reader);

  let dataByteCount = 0;
  for (let index = 0; index < tensorCount; index++)
    dataByteCount = Math.max(dataByteCount, readTensorEnd(reader));
  return reader.getOffset() + dataByteCount;
}

/** Checks from the first bytes of a file that it is a GGUF model and holds all its tensors. */
export function findGgufProblem(
  prefix: Uint8Array,
  fileByteCount: number,
): 'notGguf' | 'incomplete' | undefined {
  const reader = createReader(prefix);
  const isGguf =
    prefix.length >= PREAMBLE_BYTE_COUNT &&
    reader.readUint32() === MAGIC_NUMBER &&
    SUPPORTED_VERSIONS.includes(reader.readUint32());
  if (!isGguf) return 'notGguf';
  try {
    return readRequiredByteCount(reader) <= fileByteCount ? undefined : 'incomplete';
  } catch (error) {
    logError("Reading a model file's header failed", error);
    return 'incomplete';
  }
}
