import fc from 'fast-check';

import { createGgufFile } from '../../../dev/providerServer/llmFileServer';
import { findGgufProblem } from './gguf';

const FILE = createGgufFile(4096);

it('accepts a whole file from its header alone', () => {
  expect(findGgufProblem(FILE.subarray(0, 256), 4096)).toBeUndefined();
});

it.each(['', 'GGUF', '<!doctype html><html>', 'GGUF is a file format'])('refuses %j', (text) => {
  expect(findGgufProblem(Buffer.from(text), text.length)).toBe('notGguf');
});

it('reports a file that is cut anywhere before its last 32 bytes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 8, max: 4064 }), (byteCount) => {
      expect(findGgufProblem(FILE.subarray(0, byteCount), byteCount)).toBe('incomplete');
    }),
    { seed: 1 },
  );
});

it('ends on a header that states more entries than it holds', () => {
  const header = Buffer.from(FILE).fill(0xff, 16, 24);

  expect(findGgufProblem(header, 4096)).toBe('incomplete');
});
