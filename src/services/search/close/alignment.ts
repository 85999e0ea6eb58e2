import { memoize } from 'es-toolkit';

import type { TextRange } from '@/types/common';

import { locateWords } from '../text/words';
import { getResemblance } from './lookAlikes';

/** The cost of each difference between a term and a text, in tenths of an edit. */
export const COSTS = {
  same: 0,
  homoglyph: 1,
  addedGap: 2,
  lookAlike: 4,
  similar: 6,
  /** The occurrence starts, or ends, inside a word. */
  midWordEdge: 6,
  lostDecimalPoint: 9,
  /** A misread, lost or added letter. */
  different: 10,
} as const;

/** A term's characters, without gaps, as costs per position. */
type Spelling = {
  /** The cost of this spelling relative to what the user typed. */
  baseCost: number;
  deletionCosts: number[];
  /** The cost of a gap in the text before each position, and that of no gap. */
  gapCosts: number[];
  noGapCosts: number[];
  getSubstitutionCosts(textCharacter: string): number[];
};

export type Alignment = TextRange & { cost: number };

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** A lost or added digit makes another number. */
function getIndelCost(character: string): number {
  return isDigit(character) ? Infinity : COSTS.different;
}

function getSubstitutionCost(expected: string, actual: string): number {
  if (expected !== actual && isDigit(expected) && isDigit(actual)) return Infinity;
  return COSTS[getResemblance(expected, actual)];
}

function listGapCosts(word: string): number[] {
  return [...word].map((character, index, characters) => {
    if (index === 0) return 0;
    // The word beside a shorter number must not pass for a misread first or last digit.
    const detachesDigit =
      (index === 1 && isDigit(characters[0])) ||
      (index === characters.length - 1 && isDigit(character));
    return detachesDigit ? Infinity : COSTS.addedGap;
  });
}

export function createSpelling(
  words: string[],
  endsWithPrice: boolean,
  baseCost: number,
): Spelling {
  const characters = [...words.join('')];
  const decimalIndex = endsWithPrice ? characters.length - 2 : -1;
  return {
    baseCost,
    deletionCosts: characters.map(getIndelCost),
    gapCosts: words.flatMap(listGapCosts),
    noGapCosts: characters.map((_, index) => (index === decimalIndex ? COSTS.lostDecimalPoint : 0)),
    getSubstitutionCosts: memoize((actual: string) =>
      characters.map((expected) => getSubstitutionCost(expected, actual)),
    ),
  };
}

/**
 * Sellers' algorithm: a weighted edit distance in which the occurrence may start anywhere.
 * Returns the cheapest alignment for each end offset, if it costs at most `maxCost`.
 */
export function alignSpelling(
  spelling: Spelling,
  foldedText: string,
  maxCost: number,
): Alignment[] {
  const { baseCost, deletionCosts } = spelling;
  const { length } = deletionCosts;
  // Item n describes the best alignment of the first n characters that ends at `offset`.
  const costs: number[] = new Array(length + 1).fill(Infinity);
  const starts: number[] = new Array(length + 1).fill(0);
  const alignments: Alignment[] = [];

  function relaxCell(index: number, cost: number, start: number): void {
    // Each further step deletes one more character of the spelling.
    while (index <= length && cost <= maxCost && cost < costs[index]) {
      costs[index] = cost;
      starts[index] = start;
      if (index === length) return;
      cost += deletionCosts[index++];
    }
  }

  for (const word of locateWords(foldedText)) {
    let offset = word.start;
    for (const character of word.text) {
      const isWordStart = offset === word.start;
      relaxCell(0, baseCost + (isWordStart ? 0 : COSTS.midWordEdge), offset);

      const substitutionCosts = spelling.getSubstitutionCosts(character);
      const boundaryCosts = isWordStart ? spelling.gapCosts : spelling.noGapCosts;
      const insertionCost = getIndelCost(character);
      costs[length] = Infinity;
      // In descending order, each cell is read before the next column overwrites it.
      for (let index = length - 1; index >= 0; index--) {
        if (costs[index] === Infinity) continue;
        const cost = costs[index] + boundaryCosts[index];
        costs[index] = Infinity;
        relaxCell(index + 1, cost + substitutionCosts[index], starts[index]);
        relaxCell(index, cost + insertionCost, starts[index]);
      }

      offset += character.length;
      const isWordEnd = offset === word.start + word.text.length;
      const cost = costs[length] + (isWordEnd ? 0 : COSTS.midWordEdge);
      if (cost <= maxCost) alignments.push({ start: starts[length], end: offset, cost });
    }
  }
  return alignments;
}
