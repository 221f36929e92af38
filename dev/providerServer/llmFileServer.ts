import { startLoopbackServer } from './loopbackServer';

const UINT32_TYPE = 4;
const STRING_TYPE = 8;
const ARRAY_TYPE = 9;
const F16_TENSOR_TYPE = 1;
const ALIGNMENT = 32;

function encodeUint32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeString(text: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

/** A well-formed GGUF file of `byteCount` bytes with one tensor of zeros. It is not a usable model. */
export function createGgufFile(byteCount: number): Buffer<ArrayBuffer> {
  const createHeader = (weightCount: number) =>
    Buffer.concat([
      ...[Buffer.from('GGUF'), encodeUint32(3), encodeUint64(1), encodeUint64(3)],
      ...[encodeString('general.architecture'), encodeUint32(STRING_TYPE), encodeString('test')],
      ...[encodeString('general.alignment'), encodeUint32(UINT32_TYPE), encodeUint32(ALIGNMENT)],
      ...[encodeString('tokenizer.ggml.tokens'), encodeUint32(ARRAY_TYPE)],
      ...[encodeUint32(STRING_TYPE), encodeUint64(2), encodeString('a'), encodeString('é')],
      ...[encodeString('weights'), encodeUint32(1), encodeUint64(weightCount)],
      ...[encodeUint32(F16_TENSOR_TYPE), encodeUint64(0)],
    ]);
  const dataOffset = Math.ceil(createHeader(0).length / ALIGNMENT) * ALIGNMENT;
  return Buffer.concat([createHeader(Math.floor((byteCount - dataOffset) / 2))], byteCount);
}

export interface ServedFile {
  bytes: Uint8Array;
  /** The Content-Length to state in place of the real one. */
  statedByteCount?: number;
  /** After sending half of the file, a response without a Range hangs or drops the connection. */
  fault?: 'hang' | 'disconnect';
}

/** Serves `files` by path on loopback, with Range support. Any other path is a 404. */
export async function startLlmFileServer(files: Record<string, ServedFile>) {
  const rangeHeaders: (string | undefined)[] = [];
  const server = await startLoopbackServer(({ url = '', headers: { range } }, response) => {
    rangeHeaders.push(range);
    const file = files[url];
    if (!file) return void response.writeHead(404).end();

    const bytes = file.bytes.subarray(Number(/\d+/.exec(range ?? '0')));
    response.writeHead(range ? 206 : 200, {
      'Content-Length': file.statedByteCount ?? bytes.length,
    });
    if (range || !file.fault) return void response.end(bytes);
    response.write(bytes.subarray(0, bytes.length / 2), () => {
      if (file.fault === 'disconnect') response.destroy();
    });
  });
  return { ...server, rangeHeaders };
}
