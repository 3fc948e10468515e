// fflate's CRC-32 is not exported, and takes one byte a step. Slicing-by-4 takes a third of its
// time without a JIT, where the CRC of the images is most of the time of an export.

const POLYNOMIAL = 0xedb88320;

/** Returns what each byte value adds to the CRC after `bitCount` bits, its own included. */
function createTable(bitCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < bitCount; bit++) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
    return crc;
  });
}

const TABLES = [8, 16, 24, 32].map(createTable);

/** `previousCrc` is the CRC-32 of the bytes before `bytes`. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const [table8, table16, table24, table32] = TABLES;
  const wordCount = Math.floor(bytes.length / 4);
  // The copy aligns the words, which are little-endian on every supported device.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index];
    crc =
      table32[crc & 0xff] ^
      table24[(crc >> 8) & 0xff] ^
      table16[(crc >> 16) & 0xff] ^
      table8[crc >>> 24];
  }
  for (const byte of bytes.subarray(4 * wordCount)) crc = table8[(crc ^ byte) & 0xff] ^ (crc >>> 8);
  return ~crc >>> 0;
}
