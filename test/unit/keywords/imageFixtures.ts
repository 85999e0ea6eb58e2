import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';

import { DOMParser } from '@xmldom/xmldom';
import * as ExifReader from 'exifreader';

function readFixture(fileName) {
  return readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url));
}

/** Random pixels, with an Exif orientation and GPS position but no XMP. */
export const JPEG = readFixture('baseline.jpg');
export const PROGRESSIVE_JPEG = readFixture('progressive.jpg');
export const PNG = readFixture('plain.png');

export const RDF_NAMESPACE = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
export const DC_DECLARATION = 'xmlns:dc="http://purl.org/dc/elements/1.1/"';

const PNG_HEADER_END = 33;

function encodeUint(value, byteLength) {
  const field = Buffer.alloc(byteLength);
  field.writeUIntBE(value, 0, byteLength);
  return field;
}

export function concatParts(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** Inserts the segment before the first quantization table. */
export function addJpegSegment(file, marker, payload) {
  const offset = file.indexOf(Buffer.of(0xff, 0xdb));
  const lengthField = encodeUint(Buffer.byteLength(payload) + 2, 2);
  const segment = concatParts([0xff, marker], lengthField, payload);
  return concatParts(file.subarray(0, offset), segment, file.subarray(offset));
}

export function addPngChunk(file, type, data) {
  const body = concatParts(type, data);
  const chunk = concatParts(encodeUint(body.length - 4, 4), body, encodeUint(crc32(body), 4));
  return concatParts(file.subarray(0, PNG_HEADER_END), chunk, file.subarray(PNG_HEADER_END));
}

export function createJpegWithXmp(packet, file = JPEG) {
  return addJpegSegment(file, 0xe1, concatParts('http://ns.adobe.com/xap/1.0/\0', packet));
}

export function createPngWithXmp(packet) {
  return addPngChunk(PNG, 'iTXt', concatParts('XML:com.adobe.xmp\0\0\0\0\0', packet));
}

export function createPacket({ attributes = '', properties = '' }) {
  return `<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="${RDF_NAMESPACE}">
    <rdf:Description rdf:about="" ${DC_DECLARATION} ${attributes}>${properties}</rdf:Description>
  </rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`;
}

/** Reads with ExifReader, which shares no JPEG, PNG or RDF code with the writer. */
export function readTags(file) {
  return ExifReader.load(Buffer.from(file), { expanded: true, domParser: new DOMParser() });
}

export function readKeywords(file) {
  const items = readTags(file).xmp?.subject?.value;
  return Array.isArray(items) ? items.map((item) => item.description) : [];
}
