import { createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

/** Scans one photo per text. Their ids are "p0", "p1" and so on, newest first. */
export function scanTexts(texts: string[]) {
  return TestApp.launchAndScan(
    createPhotos(texts.length, (index) => ({ lines: texts[index].split('\n') })),
  );
}

export async function runSearch(app: TestApp, query: string, year: number | null = null) {
  const matches = await app.services.search.findMatches({ query, year });
  const closeMatches = await app.services.search.findCloseMatches({ query, year }, matches);
  return {
    matchIds: matches.hits.map((hit) => hit.assetId),
    closeIds: closeMatches.hits.map((hit) => hit.assetId),
    isCapped: matches.isCapped || closeMatches.isCapped,
    hint: matches.hint,
  };
}

/** The list in which `query` shows the photo `assetId`. */
export async function getOutcome(app: TestApp, query: string, assetId: string) {
  const { matchIds, closeIds } = await runSearch(app, query);
  if (matchIds.includes(assetId)) return 'match';
  return closeIds.includes(assetId) ? 'close' : 'none';
}
