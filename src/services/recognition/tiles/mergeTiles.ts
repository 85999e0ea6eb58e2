import { partition } from 'es-toolkit';

import type { NormalizedBox } from '@/types/common';
import type { RecognizedLine } from '@/types/textRecognizer';

import { getOverlapHeight, getOverlapWidth, getUnionBox } from '../boxes';
import { spliceTexts } from './spliceTexts';

/** The boxes of `lines` are relative to `region`. */
export type Tile = { region: NormalizedBox; lines: RecognizedLine[] };

/** A range on the long axis of the image. */
type Interval = { start: number; end: number };

/** A line this close to the edge of its tile, as a part of the overlap, may be truncated. */
const EDGE_MARGIN_RATIO = 0.05;

function getInterval(box: NormalizedBox, aspectRatio: number): Interval {
  return aspectRatio > 1
    ? { start: box.x, end: box.x + box.w }
    : { start: box.y, end: box.y + box.h };
}

function toImageCoordinates({ region, lines }: Tile): RecognizedLine[] {
  return lines.map((line) => ({
    ...line,
    x: region.x + line.x * region.w,
    y: region.y + line.y * region.h,
    w: line.w * region.w,
    h: line.h * region.h,
  }));
}

/** Returns null unless the two are readings of the same line. */
function spliceLines(
  first: RecognizedLine,
  second: RecognizedLine,
  aspectRatio: number,
): RecognizedLine | null {
  const overlapHeight = getOverlapHeight(first, second);
  if (overlapHeight <= 0) return null;
  const overlapWidth = getOverlapWidth(first, second);
  if (overlapWidth <= 0) return null;

  const box = getUnionBox(first, second);
  const isHorizontal = box.w * aspectRatio >= box.h;
  const isCollinear = isHorizontal
    ? overlapHeight > Math.min(first.h, second.h) / 2
    : overlapWidth > Math.min(first.w, second.w) / 2;
  if (!isCollinear) return null;

  const overlapRatio = isHorizontal ? overlapWidth / first.w : overlapHeight / first.h;
  const text = spliceTexts(first.text, second.text, overlapRatio);
  return text === null ? null : { ...first, ...box, text };
}

function mergeAtSeam(
  previousLines: RecognizedLine[],
  nextLines: RecognizedLine[],
  overlap: Interval,
  aspectRatio: number,
): RecognizedLine[] {
  // A truncated line is often misread, so it is dropped if the other tile contains all of it.
  const margin = (overlap.end - overlap.start) * EDGE_MARGIN_RATIO;
  const isTruncatedAtEnd = (line: RecognizedLine): boolean => {
    const { start, end } = getInterval(line, aspectRatio);
    return end > overlap.end - margin && start > overlap.start + 2 * margin;
  };
  const isTruncatedAtStart = (line: RecognizedLine): boolean => {
    const { start, end } = getInterval(line, aspectRatio);
    return end > start && start < overlap.start + margin && end < overlap.end - 2 * margin;
  };

  const [previousInOverlap, mergedLines] = partition(
    previousLines,
    (line) => getInterval(line, aspectRatio).end > overlap.start,
  );
  const candidates = new Set(previousInOverlap.filter((line) => !isTruncatedAtEnd(line)));

  for (const nextLine of nextLines.filter((line) => !isTruncatedAtStart(line))) {
    // One tile may read as a single line what the other reads as several.
    let mergedLine = nextLine;
    for (const candidate of candidates) {
      const splicedLine = spliceLines(candidate, mergedLine, aspectRatio);
      if (!splicedLine) continue;
      candidates.delete(candidate);
      mergedLine = splicedLine;
    }
    if (mergedLine === nextLine) mergedLines.push(nextLine);
    else candidates.add(mergedLine);
  }
  return [...mergedLines, ...candidates];
}

/** Merges the tiles of `planTiles`, in order, so that text in an overlap appears once. */
export function mergeTiles(tiles: Tile[], aspectRatio: number): RecognizedLine[] {
  let lines = toImageCoordinates(tiles[0]);
  for (let index = 1; index < tiles.length; index++) {
    const overlap = {
      start: getInterval(tiles[index].region, aspectRatio).start,
      end: getInterval(tiles[index - 1].region, aspectRatio).end,
    };
    lines = mergeAtSeam(lines, toImageCoordinates(tiles[index]), overlap, aspectRatio);
  }
  return lines;
}
