import { LibraryWriteError } from '@/services/library-writes/writeFailReasons';

import { concatBytes, createDataView, encodeUtf8, includesBytes, startsWithBytes } from './bytes';
import type { ImageFormat, XmpLocation } from './imageFormat';

type Segment = { marker: number; start: number; end: number; payload: Uint8Array };

const MARKER_PREFIX = 0xff;
const RST0 = 0xd0;
const RST7 = 0xd7;
const SOI = 0xd8;
const EOI = 0xd9;
const SOS = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP11 = 0xeb;

const MARKER_SIZE = 2;
const LENGTH_SIZE = 2;

/** The limit of one APP1 segment, from part 3 of the XMP specification. */
const MAX_PACKET_SIZE = 65_502;

const XMP_HEADER = encodeUtf8('http://ns.adobe.com/xap/1.0/\0');
const EXTENDED_XMP_HEADER = encodeUtf8('http://ns.adobe.com/xmp/extension/\0');
const MPF_HEADER = encodeUtf8('MPF\0');
const C2PA_LABEL = encodeUtf8('c2pa');

function createMalformedError(offset: number): LibraryWriteError {
  return new LibraryWriteError('malformedFile', `Invalid or truncated JPEG at offset ${offset}`);
}

/** Returns the offset of the marker that ends the entropy-coded data at `start`. */
function skipScanData(file: Uint8Array, start: number): number {
  let offset = file.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const nextByte = file[offset + 1];
    const isScanData = nextByte === 0 || (nextByte >= RST0 && nextByte <= RST7);
    if (!isScanData) return offset;
    offset = file.indexOf(MARKER_PREFIX, offset + MARKER_SIZE);
  }
  throw createMalformedError(start);
}

function readSegment(file: Uint8Array, offset: number): Segment {
  if (file[offset] !== MARKER_PREFIX) throw createMalformedError(offset);
  let start = offset;
  // Any number of 0xFF fill bytes may precede a marker.
  while (file[start + 1] === MARKER_PREFIX) start++;

  const marker = file[start + 1];
  const lengthOffset = start + MARKER_SIZE;
  if (marker === EOI) return { marker, start, end: lengthOffset, payload: new Uint8Array() };

  const payloadOffset = lengthOffset + LENGTH_SIZE;
  if (payloadOffset > file.length) throw createMalformedError(start);
  const end = lengthOffset + createDataView(file).getUint16(lengthOffset);
  if (end < payloadOffset || end > file.length) throw createMalformedError(start);
  return { marker, start, end, payload: file.subarray(payloadOffset, end) };
}

/** Returns every segment after SOI. The last one is EOI. */
function readSegments(file: Uint8Array): Segment[] {
  let segment = readSegment(file, MARKER_SIZE);
  const segments = [segment];
  while (segment.marker !== EOI) {
    const offset = segment.marker === SOS ? skipScanData(file, segment.end) : segment.end;
    segment = readSegment(file, offset);
    segments.push(segment);
  }
  return segments;
}

function assertSegmentIsSupported({ marker, payload }: Segment): void {
  if (marker === APP2 && startsWithBytes(payload, MPF_HEADER)) {
    throw new LibraryWriteError('secondImage', 'JPEG has an MPF segment');
  }
  if (marker === APP1 && startsWithBytes(payload, EXTENDED_XMP_HEADER)) {
    throw new LibraryWriteError('extendedXmp', 'JPEG has an extended XMP segment');
  }
  if (marker === APP11 && includesBytes(payload, C2PA_LABEL)) {
    throw new LibraryWriteError('contentCredentials', 'JPEG has a C2PA manifest');
  }
}

/** Readers expect JFIF (APP0) and Exif (APP1) before XMP, and XMP before the first scan. */
function findInsertionOffset(segments: Segment[]): number {
  let offset = MARKER_SIZE;
  for (const { marker, end } of segments) {
    if (marker === SOS) return offset;
    if (marker === APP0 || marker === APP1) offset = end;
  }
  throw new LibraryWriteError('malformedFile', 'JPEG has no SOS segment');
}

function locateXmp(file: Uint8Array): XmpLocation {
  const segments = readSegments(file);
  segments.forEach(assertSegmentIsSupported);
  const trailer = file.subarray(segments[segments.length - 1].end);

  const xmpSegments = segments.filter(
    ({ marker, payload }) => marker === APP1 && startsWithBytes(payload, XMP_HEADER),
  );
  if (xmpSegments.length > 1) {
    throw new LibraryWriteError('unsupportedMetadata', 'JPEG has more than one XMP segment');
  }
  if (xmpSegments.length === 0) {
    const offset = findInsertionOffset(segments);
    return { packet: null, start: offset, end: offset, trailer };
  }
  const [{ payload, start, end }] = xmpSegments;
  return { packet: payload.subarray(XMP_HEADER.length), start, end, trailer };
}

function wrapXmp(packet: Uint8Array): Uint8Array {
  if (packet.length > MAX_PACKET_SIZE) {
    throw new LibraryWriteError(
      'metadataFull',
      `XMP packet of ${packet.length} bytes exceeds ${MAX_PACKET_SIZE}`,
    );
  }
  const lengthField = new Uint8Array(LENGTH_SIZE);
  createDataView(lengthField).setUint16(0, LENGTH_SIZE + XMP_HEADER.length + packet.length);
  return concatBytes([MARKER_PREFIX, APP1], lengthField, XMP_HEADER, packet);
}

export const JPEG_FORMAT: ImageFormat = {
  signature: Uint8Array.of(MARKER_PREFIX, SOI, MARKER_PREFIX),
  locateXmp,
  wrapXmp,
};
