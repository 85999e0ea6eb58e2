import { sumBy } from 'es-toolkit';

/** Replaces the bytes from `start` up to, but not including, `end`. */
export type ByteSplice = { start: number; end: number; replacement: Uint8Array };

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatBytes(...parts: ArrayLike<number>[]): Uint8Array {
  const result = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function applySplice(bytes: Uint8Array, splice: ByteSplice): Uint8Array {
  const { start, end, replacement } = splice;
  return concatBytes(bytes.subarray(0, start), replacement, bytes.subarray(end));
}

export function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array, offset = 0): boolean {
  return prefix.every((byte, index) => bytes[offset + index] === byte);
}

export function includesBytes(bytes: Uint8Array, sequence: Uint8Array): boolean {
  let offset = bytes.indexOf(sequence[0]);
  while (offset !== -1 && !startsWithBytes(bytes, sequence, offset)) {
    offset = bytes.indexOf(sequence[0], offset + 1);
  }
  return offset !== -1;
}
