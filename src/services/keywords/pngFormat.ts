import { buf as computeCrc32 } from 'crc-32';

import { LibraryWriteError } from '@/services/library-writes/writeFailReasons';

import { concatBytes, createDataView, encodeUtf8, startsWithBytes } from './bytes';
import type { ImageFormat, XmpLocation } from './imageFormat';

type Chunk = { type: string; start: number; end: number; data: Uint8Array };

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** The size of each of a chunk's length, type and CRC fields. */
const FIELD_SIZE = 4;

const TEXT_CHUNK_TYPES = ['iTXt', 'tEXt', 'zTXt'];

/** The second keyword is ImageMagick's, for hex-encoded XMP. */
const XMP_KEYWORDS = ['XML:com.adobe.xmp\0', 'Raw profile type xmp\0'].map(encodeUtf8);

/** The keyword, then: no compression, method 0, no language tag and no translated keyword. */
const XMP_HEADER = encodeUtf8('XML:com.adobe.xmp\0\0\0\0\0');

function readChunk(file: Uint8Array, start: number): Chunk {
  const dataOffset = start + 2 * FIELD_SIZE;
  const dataLength = dataOffset <= file.length ? createDataView(file).getUint32(start) : 0;
  const end = dataOffset + dataLength + FIELD_SIZE;
  if (end > file.length) {
    throw new LibraryWriteError('malformedFile', `Truncated PNG chunk at offset ${start}`);
  }
  const type = String.fromCharCode(...file.subarray(start + FIELD_SIZE, dataOffset));
  return { type, start, end, data: file.subarray(dataOffset, dataOffset + dataLength) };
}

/** Returns every chunk from IHDR to IEND. */
function readChunks(file: Uint8Array): Chunk[] {
  let chunk = readChunk(file, SIGNATURE.length);
  const chunks = [chunk];
  while (chunk.type !== 'IEND') {
    chunk = readChunk(file, chunk.end);
    chunks.push(chunk);
  }
  if (chunks[0].type !== 'IHDR') {
    throw new LibraryWriteError('malformedFile', 'PNG does not start with an IHDR chunk');
  }
  return chunks;
}

function isXmpChunk({ type, data }: Chunk): boolean {
  return (
    TEXT_CHUNK_TYPES.includes(type) &&
    XMP_KEYWORDS.some((keyword) => startsWithBytes(data, keyword))
  );
}

function locateXmp(file: Uint8Array): XmpLocation {
  const chunks = readChunks(file);
  if (chunks.some((chunk) => chunk.type === 'caBX')) {
    throw new LibraryWriteError('contentCredentials', 'PNG has a C2PA manifest');
  }
  const trailer = file.subarray(chunks[chunks.length - 1].end);

  const xmpChunks = chunks.filter(isXmpChunk);
  if (xmpChunks.length === 0) {
    return { packet: null, start: chunks[0].end, end: chunks[0].end, trailer };
  }
  const [{ type, data, start, end }] = xmpChunks;
  if (xmpChunks.length > 1 || type !== 'iTXt' || !startsWithBytes(data, XMP_HEADER)) {
    throw new LibraryWriteError('unsupportedMetadata', 'PNG XMP is not one uncompressed iTXt');
  }
  return { packet: data.subarray(XMP_HEADER.length), start, end, trailer };
}

function encodeUint32(value: number): Uint8Array {
  const field = new Uint8Array(FIELD_SIZE);
  createDataView(field).setUint32(0, value);
  return field;
}

function wrapXmp(packet: Uint8Array): Uint8Array {
  const typeAndData = concatBytes(encodeUtf8('iTXt'), XMP_HEADER, packet);
  return concatBytes(
    encodeUint32(XMP_HEADER.length + packet.length),
    typeAndData,
    encodeUint32(computeCrc32(typeAndData)),
  );
}

export const PNG_FORMAT: ImageFormat = { signature: SIGNATURE, locateXmp, wrapXmp };
