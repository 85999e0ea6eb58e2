import { XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import { isEqual } from 'es-toolkit';

import { LibraryWriteError, type WriteErrorCode } from '@/services/library-writes/writeFailReasons';
import { foldLabel } from '@/utils/labels';

import { encodeUtf8 } from './bytes';
import { appendMarkup, parseXmlWithOffsets } from './xmlSource';

type ParsedPacket = {
  source: string;
  document: Document;
  rdfRoot: Element;
  descriptions: Element[];
  /** The dc:subject element, and the rdf:Bag or rdf:Seq inside it. */
  subject?: Element;
  subjectArray?: Element;
  keywords: string[];
};

const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const DUBLIN_CORE = 'http://purl.org/dc/elements/1.1/';
const GOOGLE_CAMERA = 'http://ns.google.com/photos/1.0/camera/';

const EMPTY_PACKET = encodeUtf8(
  '<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>' +
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${RDF}"></rdf:RDF></x:xmpmeta>` +
    '<?xpacket end="w"?>',
);

/** Properties that tie the packet to other data by an offset, a length or a hash. */
const UNSUPPORTED_PROPERTIES: [namespace: string, name: string, errorCode: WriteErrorCode][] = [
  [GOOGLE_CAMERA, 'MotionPhoto', 'motionVideo'],
  [GOOGLE_CAMERA, 'MicroVideo', 'motionVideo'],
  ['http://ns.google.com/photos/1.0/container/', 'Directory', 'secondImage'],
  ['http://ns.adobe.com/hdr-gain-map/1.0/', 'Version', 'secondImage'],
  ['http://ns.adobe.com/xmp/note/', 'HasExtendedXMP', 'extendedXmp'],
  ['http://purl.org/dc/terms/', 'provenance', 'contentCredentials'],
];

function findChildren(parents: Element[], namespace: string, ...localNames: string[]): Element[] {
  return parents
    .flatMap((parent) => Array.from(parent.children))
    .filter((child) => child.namespaceURI === namespace)
    .filter((child) => localNames.includes(child.localName ?? ''));
}

function parseDocument(packet: Uint8Array): { source: string; document: Document } {
  try {
    const source = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(packet);
    return { source, document: parseXmlWithOffsets(source) };
  } catch {
    throw new LibraryWriteError('unsupportedMetadata', 'XMP packet is not well-formed UTF-8 XML');
  }
}

function parsePacket(packet: Uint8Array): ParsedPacket {
  const { source, document } = parseDocument(packet);
  const rdfRoots = Array.from(document.getElementsByTagNameNS(RDF, 'RDF'));
  if (rdfRoots.length !== 1) {
    throw new LibraryWriteError('unsupportedMetadata', `XMP has ${rdfRoots.length} rdf:RDF roots`);
  }

  const descriptions = findChildren(rdfRoots, RDF, 'Description');
  const subjects = findChildren(descriptions, DUBLIN_CORE, 'subject');
  const arrays = findChildren(subjects, RDF, 'Bag', 'Seq');
  const hasScalarSubject =
    descriptions.some((description) => description.hasAttributeNS(DUBLIN_CORE, 'subject')) ||
    (arrays.length === 0 && subjects.some((subject) => subject.textContent?.trim()));
  const subjectChildCount = subjects[0]?.children.length ?? 0;
  if (subjects.length > 1 || subjectChildCount !== arrays.length || hasScalarSubject) {
    throw new LibraryWriteError('unsupportedMetadata', 'dc:subject is not one rdf:Bag or rdf:Seq');
  }

  return {
    source,
    document,
    rdfRoot: rdfRoots[0],
    descriptions,
    subject: subjects[0],
    subjectArray: arrays[0],
    keywords: findChildren(arrays, RDF, 'li').map((item) => item.textContent ?? ''),
  };
}

function assertPropertiesAreSupported(descriptions: Element[]): void {
  for (const [namespace, name, errorCode] of UNSUPPORTED_PROPERTIES) {
    const values = [
      ...descriptions.map((description) => description.getAttributeNS(namespace, name)),
      ...findChildren(descriptions, namespace, name).map((property) => property.textContent),
    ];
    // Cameras write MotionPhoto="0" on a still photo.
    if (values.some((value) => value !== null && value !== '0')) {
      throw new LibraryWriteError(errorCode, `XMP has the property ${namespace}${name}`);
    }
  }
}

function insertKeyword(packet: ParsedPacket, label: string): string {
  const { source, document, rdfRoot, descriptions, subject, subjectArray } = packet;
  const serializer = new XMLSerializer();
  const labelNode = document.createTextNode(label);

  if (subjectArray) {
    const tagName = subjectArray.prefix ? `${subjectArray.prefix}:li` : 'li';
    const markup = `<${tagName}>${serializer.serializeToString(labelNode)}</${tagName}>`;
    return appendMarkup(source, subjectArray, markup);
  }

  const bag = document.createElementNS(RDF, 'rdf:Bag');
  bag.appendChild(document.createElementNS(RDF, 'rdf:li')).appendChild(labelNode);
  if (subject) return appendMarkup(source, subject, serializer.serializeToString(bag));

  const description = document.createElementNS(RDF, 'rdf:Description');
  // XMP requires the same rdf:about on every description.
  description.setAttributeNS(RDF, 'rdf:about', descriptions[0]?.getAttributeNS(RDF, 'about') ?? '');
  description.setAttributeNS('http://www.w3.org/2000/xmlns/', 'xmlns:dc', DUBLIN_CORE);
  description.appendChild(document.createElementNS(DUBLIN_CORE, 'dc:subject')).appendChild(bag);
  return appendMarkup(source, rdfRoot, serializer.serializeToString(description));
}

/**
 * Appends `label` to dc:subject. A null `packet` starts a new one. Returns null if the packet
 * already has a keyword that folds to the same label.
 */
export function addKeywordToPacket(packet: Uint8Array | null, label: string): Uint8Array | null {
  const parsedPacket = parsePacket(packet ?? EMPTY_PACKET);
  if (parsedPacket.keywords.map(foldLabel).includes(foldLabel(label))) return null;
  assertPropertiesAreSupported(parsedPacket.descriptions);

  const updatedPacket = encodeUtf8(insertKeyword(parsedPacket, label));
  if (!isEqual(parsePacket(updatedPacket).keywords, [...parsedPacket.keywords, label])) {
    throw new LibraryWriteError('unsupportedMetadata', 'Updated dc:subject does not read back');
  }
  return updatedPacket;
}
