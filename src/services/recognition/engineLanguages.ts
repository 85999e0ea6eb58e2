import { partition, uniq } from 'es-toolkit';

import type { RecognitionLanguage } from '@/types/textRecognizer';

type MlKitScript = 'latin' | 'chinese' | 'devanagari' | 'japanese' | 'korean';

/** ML Kit has no call that lists its languages. */
const ML_KIT_LANGUAGE_NAMES: Record<string, string> = {
  af: 'Afrikaans',
  sq: 'Albanian',
  ca: 'Catalan',
  zh: 'Chinese',
  hr: 'Croatian',
  cs: 'Czech',
  da: 'Danish',
  nl: 'Dutch',
  en: 'English',
  et: 'Estonian',
  fil: 'Filipino',
  fi: 'Finnish',
  fr: 'French',
  de: 'German',
  hi: 'Hindi',
  hu: 'Hungarian',
  is: 'Icelandic',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  lv: 'Latvian',
  lt: 'Lithuanian',
  ms: 'Malay',
  mr: 'Marathi',
  ne: 'Nepali',
  nb: 'Norwegian',
  pl: 'Polish',
  pt: 'Portuguese',
  ro: 'Romanian',
  'sr-Latn': 'Serbian (Latin)',
  sk: 'Slovak',
  sl: 'Slovenian',
  es: 'Spanish',
  sv: 'Swedish',
  tr: 'Turkish',
  vi: 'Vietnamese',
};

const ML_KIT_NON_LATIN_SCRIPTS = new Map<string, MlKitScript>([
  ['zh', 'chinese'],
  ['hi', 'devanagari'],
  ['mr', 'devanagari'],
  ['ne', 'devanagari'],
  ['ja', 'japanese'],
  ['ko', 'korean'],
]);

const VISION_NON_LATIN_LANGUAGES = ['ar', 'ars', 'ja', 'ko', 'ru', 'th', 'uk', 'yue', 'zh'];

function getPrimarySubtag(languageTag: string): string {
  return languageTag.split('-')[0];
}

export function listMlKitLanguages(): RecognitionLanguage[] {
  return Object.entries(ML_KIT_LANGUAGE_NAMES).map(([code, name]) => ({ code, name }));
}

/** Every ML Kit model also reads Latin, so the Latin model runs only if no other does. */
export function selectMlKitScripts(languages: string[]): MlKitScript[] {
  const scripts = languages.flatMap(
    (language) => ML_KIT_NON_LATIN_SCRIPTS.get(getPrimarySubtag(language)) ?? [],
  );
  return scripts.length > 0 ? uniq(scripts) : ['latin'];
}

/** The first language selects Vision's model. The non-Latin models also read English. */
export function orderVisionLanguages(languages: string[]): string[] {
  return partition(languages, (language) =>
    VISION_NON_LATIN_LANGUAGES.includes(getPrimarySubtag(language)),
  ).flat();
}
