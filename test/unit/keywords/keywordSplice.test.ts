import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { applySplice } from '@/services/keywords/bytes';
import { createKeywordSplice } from '@/services/keywords/keywordSplice';
import { getWriteErrorCode } from '@/services/library-writes/writeFailReasons';

import {
  addJpegSegment,
  addPngChunk,
  concatParts,
  createJpegWithXmp,
  createPacket,
  createPngWithXmp,
  JPEG,
  PNG,
  PROGRESSIVE_JPEG,
  readKeywords,
  readTags,
} from './imageFixtures';

const CAMERA_DECLARATION = 'xmlns:GCamera="http://ns.google.com/photos/1.0/camera/"';
const RATED_PACKET = createPacket({
  attributes: 'xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="4"',
});

function addKeyword(file, label) {
  return Buffer.from(applySplice(file, createKeywordSplice(file, label)!));
}

function getRefusalCode(file) {
  try {
    createKeywordSplice(file, 'Tax');
    return null;
  } catch (error) {
    return getWriteErrorCode(error);
  }
}

function createJpegWithAttributes(attributes) {
  return createJpegWithXmp(createPacket({ attributes }));
}

describe.each([
  ['a baseline JPEG', JPEG],
  ['a progressive JPEG', PROGRESSIVE_JPEG],
  ['a JPEG with XMP', createJpegWithXmp(RATED_PACKET)],
  ['a PNG', PNG],
  ['a PNG with XMP', createPngWithXmp(RATED_PACKET)],
])('%s', (_name, file) => {
  test.each(['Tax', 'Café & <Tür> 旅', '"a" \'b\' ]]> &amp; $&', '</rdf:li><rdf:li>x', '🧾 مرحبا'])(
    'stores the label %s',
    (label) => {
      expect(readKeywords(addKeyword(file, label))).toEqual([label]);
    },
  );

  test('keeps an earlier keyword', () => {
    expect(readKeywords(addKeyword(addKeyword(file, '旅'), 'Tax'))).toEqual(['旅', 'Tax']);
  });

  test('needs no splice for a keyword that it already has', () => {
    expect(createKeywordSplice(addKeyword(file, 'Café'), 'CAFE\u0301')).toBeNull();
  });

  test('keeps the GPS position and orientation', () => {
    const tags = readTags(addKeyword(file, 'Tax'));

    expect(tags.gps).toEqual({ Latitude: 48.5, Longitude: 2.25 });
    expect(tags.exif?.Orientation?.value).toBe(6);
  });

  test('is refused when truncated at any offset', () => {
    fc.assert(
      fc.property(fc.integer({ min: 8, max: file.length - 1 }), (length) => {
        expect(getRefusalCode(file.subarray(0, length))).toBe('malformedFile');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test.each([
  ['JPEG', JPEG],
  ['PNG', PNG],
])('a splice into a %s without XMP removes no byte', (_name, file) => {
  const { start, end } = createKeywordSplice(file, 'Tax')!;

  expect(end).toBe(start);
});

test.each([
  ['JPEG', createJpegWithXmp],
  ['PNG', createPngWithXmp],
])('a %s with XMP changes only by the new list item', (_name, createFile) => {
  const createFileWithItems = (items) =>
    createFile(
      createPacket({ properties: `<dc:subject><rdf:Bag>${items}</rdf:Bag></dc:subject>` }),
    );

  expect(addKeyword(createFileWithItems('<rdf:li>旅</rdf:li>'), 'Tax')).toEqual(
    createFileWithItems('<rdf:li>旅</rdf:li><rdf:li>Tax</rdf:li>'),
  );
});

test('a new JPEG segment follows the Exif segment', () => {
  const file = addKeyword(JPEG, 'Tax');

  expect(file.indexOf('http://ns.adobe.com/xap')).toBeGreaterThan(file.indexOf('Exif\0'));
});

test('a new PNG chunk has a valid CRC', () => {
  const chunk = Buffer.from(createKeywordSplice(PNG, 'Tax')!.replacement);

  expect(chunk.readUInt32BE(chunk.length - 4)).toBe(crc32(chunk.subarray(4, -4)));
});

test('a trailer without media is kept', () => {
  const trailer = 'Image_UTC_Data1700000000000SEFT';

  const file = addKeyword(concatParts(JPEG, trailer), 'Tax');

  expect(file.subarray(-trailer.length).toString()).toBe(trailer);
});

test('a still photo with MotionPhoto="0" is accepted', () => {
  const file = createJpegWithAttributes(`${CAMERA_DECLARATION} GCamera:MotionPhoto="0"`);

  expect(readKeywords(addKeyword(file, 'Tax'))).toEqual(['Tax']);
});

test.each([
  ['an empty file', 'unsupportedFormat', Buffer.alloc(0)],
  ['HEIC', 'unsupportedFormat', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['WebP', 'unsupportedFormat', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
  ['an MPF segment', 'secondImage', addJpegSegment(JPEG, 0xe2, 'MPF\0MM')],
  ['an appended image', 'secondImage', concatParts(JPEG, JPEG)],
  [
    'a gain map',
    'secondImage',
    createJpegWithAttributes('xmlns:g="http://ns.adobe.com/hdr-gain-map/1.0/" g:Version="1.0"'),
  ],
  [
    'a container directory',
    'secondImage',
    createJpegWithXmp(
      createPacket({
        properties: '<c:Directory xmlns:c="http://ns.google.com/photos/1.0/container/"/>',
      }),
    ),
  ],
  ['an appended video', 'motionVideo', concatParts(JPEG, 'MotionPhoto_Data\0\0\0\x18ftypmp42')],
  [
    'a MotionPhoto property',
    'motionVideo',
    createJpegWithAttributes(`${CAMERA_DECLARATION} GCamera:MotionPhoto="1"`),
  ],
  [
    'a MicroVideo property',
    'motionVideo',
    createJpegWithAttributes(`${CAMERA_DECLARATION} GCamera:MicroVideo="1"`),
  ],
  [
    'an extended XMP segment',
    'extendedXmp',
    addJpegSegment(JPEG, 0xe1, 'http://ns.adobe.com/xmp/extension/\0'),
  ],
  [
    'a HasExtendedXMP property',
    'extendedXmp',
    createJpegWithAttributes('xmlns:n="http://ns.adobe.com/xmp/note/" n:HasExtendedXMP="AB"'),
  ],
  ['a C2PA segment', 'contentCredentials', addJpegSegment(JPEG, 0xeb, 'JP\0\0jumbjumdc2pa')],
  ['a C2PA chunk', 'contentCredentials', addPngChunk(PNG, 'caBX', 'jumb')],
  [
    'a remote C2PA manifest',
    'contentCredentials',
    createJpegWithAttributes('xmlns:t="http://purl.org/dc/terms/" t:provenance="manifest.c2pa"'),
  ],
  ['malformed XML', 'unsupportedMetadata', createJpegWithXmp('<x:xmpmeta><rdf:RDF>')],
  [
    'XMP that is not UTF-8',
    'unsupportedMetadata',
    createJpegWithXmp(Buffer.from(createPacket({ attributes: 'dc:source="é"' }), 'latin1')),
  ],
  [
    'two XMP segments',
    'unsupportedMetadata',
    createJpegWithXmp(RATED_PACKET, createJpegWithXmp(RATED_PACKET)),
  ],
  [
    'compressed XMP',
    'unsupportedMetadata',
    addPngChunk(PNG, 'iTXt', 'XML:com.adobe.xmp\0\x01\0\0\0x'),
  ],
  ['hex-encoded XMP', 'unsupportedMetadata', addPngChunk(PNG, 'zTXt', 'Raw profile type xmp\0\0')],
  [
    'a full XMP segment',
    'metadataFull',
    createJpegWithAttributes(`dc:source="${'x'.repeat(65_100)}"`),
  ],
])('%s is refused with %s', (_name, expectedCode, file) => {
  expect(getRefusalCode(file)).toBe(expectedCode);
});
