// `searchEntries` stores the output of `normalizeText`. A release that changes it must rewrite them.

/** Accents, Arabic and Hebrew vowel marks, the Arabic tatweel, and invisible characters. */
const IGNORED_CHARACTERS =
  // eslint-disable-next-line no-misleading-character-class -- Each combining mark is matched alone.
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\0\u00ad\u200b-\u200f\u2060\ufe00-\ufe0f]/g;

/** Letters that NFKD does not decompose, and typographic quotes. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Kana, Han and Hangul. The surrogate pairs are the supplementary Han planes. */
const CJK_CHARACTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]|[\ud840-\ud8bf][\udc00-\udfff]/g;
const CJK_PADDING = '\u001f';

const PRINTABLE_ASCII_TEXT = /^[\n -~]*$/;

/**
 * Removes the differences that search ignores, from stored text and queries alike.
 * A CJK character can be a whole word, so each is padded to form a trigram of its own.
 */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC')
    .replace(CJK_CHARACTERS, `${CJK_PADDING}$&${CJK_PADDING}`);
}

/** Returns the distinct normalized terms of `query`. A match must contain all of them. */
export function parseTerms(query: string): string[] {
  return [...new Set(normalizeText(query).match(/\S+/g))];
}
