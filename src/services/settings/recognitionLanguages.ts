import { compact, uniq } from 'es-toolkit';

const FALLBACK_LANGUAGE = 'en-US';
const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

type LanguageTag = { language: string; script?: string; region?: string };

// Hermes has no Intl.Locale.
function parseLanguageTag(tag: string): LanguageTag {
  const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
  const script = subtags[0]?.length === 4 ? subtags.shift() : undefined;
  const [region] = subtags;
  if (language !== 'zh' || script) return { language, script, region };
  const isTraditional = TRADITIONAL_CHINESE_REGIONS.includes(region);
  return { language, script: isTraditional ? 'hant' : 'hans', region };
}

function findSupportedCode(deviceTag: string, supportedCodes: string[]): string | undefined {
  const device = parseLanguageTag(deviceTag);
  const candidates = supportedCodes.filter((code) => {
    const { language, script } = parseLanguageTag(code);
    return language === device.language && (!script || !device.script || script === device.script);
  });
  const regionMatch = candidates.find((code) => parseLanguageTag(code).region === device.region);
  return regionMatch ?? candidates[0];
}

/** The device's languages that the recognizer supports, or else English. Never empty. */
export function selectDefaultLanguages(deviceTags: string[], supportedCodes: string[]): string[] {
  const codes = uniq(compact(deviceTags.map((tag) => findSupportedCode(tag, supportedCodes))));
  if (codes.length > 0) return codes;
  const englishCode = findSupportedCode(FALLBACK_LANGUAGE, supportedCodes);
  return [englishCode ?? supportedCodes[0] ?? FALLBACK_LANGUAGE];
}

/** The value of `ScannedPhoto.languageSet`, which does not depend on the order of `languages`. */
export function toLanguageSet(languages: string[]): string {
  return [...languages].sort().join(',');
}
