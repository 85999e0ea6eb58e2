import type { LaunchRequest } from '@/types/system';

type AppLink = Extract<LaunchRequest, { type: 'search' | 'photo' }>;

const APP_LINK_PATTERN = /^wordlight:\/{2,3}(search|photo)(?:\/([^?#]*))?(?:\?([^#]*))?(?:#.*)?$/i;

/**
 * Parses `wordlight://search?q=<query>` and `wordlight://photo/<assetId>`.
 * Returns null for any other or malformed URL.
 */
export function parseAppLink(url: string): AppLink | null {
  const match = APP_LINK_PATTERN.exec(url.trim());
  if (!match) return null;
  const [, route, path = '', queryString = ''] = match;

  if (route.toLowerCase() === 'search') {
    // "+" is the AND operator here, not a form-encoded space.
    const parameters = new URLSearchParams(queryString.replaceAll('+', '%2B'));
    return { type: 'search', query: parameters.get('q') ?? '' };
  }
  try {
    return path ? { type: 'photo', assetId: decodeURIComponent(path) } : null;
  } catch {
    return null;
  }
}
