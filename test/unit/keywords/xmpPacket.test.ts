import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { validateKeyword } from '@/services/actions/resultLabels';
import { addKeywordToPacket } from '@/services/keywords/xmpPacket';
import { normalizeLabel } from '@/utils/labels';

import {
  createJpegWithXmp,
  createPacket,
  DC_DECLARATION,
  RDF_NAMESPACE,
  readKeywords,
} from './imageFixtures';

const RDF_DECLARATION = `xmlns:rdf="${RDF_NAMESPACE}"`;
const ITEM = '<rdf:li>Tax</rdf:li>';

function addKeyword(source) {
  return Buffer.from(addKeywordToPacket(Buffer.from(source), 'Tax')!).toString();
}

test.each([
  ['a self-closing bag', '<rdf:Bag/>', `<rdf:Bag>${ITEM}</rdf:Bag>`],
  ['a sequence', '<rdf:Seq></rdf:Seq >', `<rdf:Seq>${ITEM}</rdf:Seq >`],
  ['no array', '', `<rdf:Bag ${RDF_DECLARATION}>${ITEM}</rdf:Bag>`],
  [
    'an end tag inside a comment',
    '<rdf:Bag></rdf:Bag><!-- </rdf:Bag> -->',
    `<rdf:Bag>${ITEM}</rdf:Bag><!-- </rdf:Bag> -->`,
  ],
  [
    'another RDF prefix',
    `<r:Bag xmlns:r="${RDF_NAMESPACE}"></r:Bag>`,
    `<r:Bag xmlns:r="${RDF_NAMESPACE}"><r:li>Tax</r:li></r:Bag>`,
  ],
])('appends to a dc:subject with %s', (_name, content, expectedContent) => {
  const otherProperty = '<dc:type><rdf:Bag><rdf:li>🧾</rdf:li></rdf:Bag></dc:type>';
  const createSource = (subject) =>
    createPacket({
      properties: `${otherProperty}<dc:subject>${subject}</dc:subject>${otherProperty}`,
    });

  expect(addKeyword(createSource(content))).toBe(createSource(expectedContent));
});

test('keeps the quotes, entities, line breaks and padding of a packet', () => {
  const createSource = (items) =>
    `\uFEFF<rdf:RDF ${RDF_DECLARATION}>\r\n<rdf:Description\r\n\t${DC_DECLARATION} dc:source='a&#xA;&quot;'>` +
    `<dc:subject><rdf:Bag>\r\n${items}</rdf:Bag></dc:subject></rdf:Description></rdf:RDF>  \n\0\0`;

  expect(addKeyword(createSource(''))).toBe(createSource(ITEM));
});

test('a new description repeats the rdf:about of the packet', () => {
  const source = `<rdf:RDF ${RDF_DECLARATION}><rdf:Description rdf:about="uuid:1"/></rdf:RDF>`;

  expect(addKeyword(source).match(/rdf:about="uuid:1"/g)).toHaveLength(2);
});

test('a dc:subject nested in another property is not the keyword list', () => {
  const subject = `<dc:subject><rdf:Bag>${ITEM}</rdf:Bag></dc:subject>`;
  const properties = `<dc:relation><rdf:Description>${subject}</rdf:Description></dc:relation>`;

  const packet = addKeyword(createPacket({ properties }));

  expect(readKeywords(createJpegWithXmp(packet))).toEqual(['Tax']);
});

test.each([
  { attributes: 'dc:subject="Trip"' },
  { properties: '<dc:subject>Trip</dc:subject>' },
  { properties: '<dc:subject><rdf:Alt/></dc:subject>' },
  { properties: '<dc:subject/><dc:subject/>' },
])('refuses the non-standard dc:subject %j', (content) => {
  expect(() => addKeyword(createPacket(content))).toThrow('dc:subject is not one rdf:Bag');
});

test('every valid keyword is found again after it is added', () => {
  const keywords = fc
    .string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })) })
    .filter((label) => validateKeyword(label) === null)
    .map(normalizeLabel);

  fc.assert(
    fc.property(keywords, (label) => {
      expect(addKeywordToPacket(addKeywordToPacket(null, label), label)).toBeNull();
    }),
    { seed: 1, numRuns: 300 },
  );
});
