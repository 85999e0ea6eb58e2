import { escape, sumBy } from 'es-toolkit';

import type { RecognizedLine } from '@/types/textRecognizer';

import { DEFAULT_PHOTO_SIZE, type FakePhoto } from '../fakes/fakePhoto';
import { layOutLines } from '../fakes/fakeLines';

const BACKGROUND_GRADIENTS = [
  ['#A9774B', '#53361F'],
  ['#8794A3', '#3A4452'],
  ['#BBD7EE', '#6F88A6'],
  ['#E8C7A0', '#B06F45'],
  ['#8FB9A0', '#35604D'],
  ['#D3B5C4', '#75566E'],
];

const PAPER_MARGIN = 0.06;

// Control characters and lone surrogates are invalid in XML.
const INVALID_XML_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

function renderLandscape(): string {
  return `<svg viewBox="0 0 100 100" preserveAspectRatio="xMidYMax slice">
    <circle cx="68" cy="32" r="9" fill="#FFF7DB" opacity="0.9"/>
    <path d="M0 72L28 44L52 68L68 56L100 80V100H0Z" opacity="0.2"/>
    <path d="M0 86Q30 68 58 82T100 78V100H0Z" opacity="0.3"/>
  </svg>`;
}

function renderDocument(lines: RecognizedLine[], width: number, height: number): string {
  const textElements = lines.map((line) => {
    const text = line.text.replace(INVALID_XML_CHARACTERS, '');
    // A monospace glyph is 0.6 em wide.
    const fontSize = Math.min(line.h * height * 0.85, (line.w * width) / (text.length * 0.6));
    const x = Math.round(line.x * width);
    const y = Math.round((line.y + line.h / 2) * height);
    return `<text x="${x}" y="${y}" font-size="${fontSize.toFixed(1)}">${escape(text)}</text>`;
  });
  const top = Math.min(...lines.map(({ y }) => y)) - PAPER_MARGIN;
  const bottom = Math.max(...lines.map(({ y, h }) => y + h)) + PAPER_MARGIN;
  const paperBounds = `x="5%" width="90%" y="${top * height}" height="${(bottom - top) * height}"`;
  return `<rect ${paperBounds} rx="16" opacity="0.25" transform="translate(10 16)"/>
    <rect ${paperBounds} rx="16" fill="#F8F5EC"/>
    <g font-family="monospace" dominant-baseline="central" fill="#1F2430">${textElements.join('')}</g>`;
}

/** An SVG image of `photo.lines` in their boxes, or of a landscape if there are no lines. */
export function createPhotoDataUrl(photo: FakePhoto): string {
  const { width = DEFAULT_PHOTO_SIZE.width, height = DEFAULT_PHOTO_SIZE.height } = photo;
  const lines = layOutLines(photo.lines ?? []);
  const idHash = sumBy([...photo.id], (character) => character.charCodeAt(0));
  const [startColor, endColor] = BACKGROUND_GRADIENTS[idHash % BACKGROUND_GRADIENTS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="background" x2="0.4" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    ${lines.length > 0 ? renderDocument(lines, width, height) : renderLandscape()}
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
