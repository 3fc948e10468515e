import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { computeCrc32 } from '../zip/crc32';

test("equals zlib's CRC-32, wherever the bytes are split", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), fc.nat(500), (bytes, offset) => {
      const previousCrc = computeCrc32(bytes.subarray(0, offset));
      expect(computeCrc32(bytes.subarray(offset), previousCrc)).toBe(crc32(bytes));
    }),
  );
});
