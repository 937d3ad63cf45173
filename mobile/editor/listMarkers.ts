// Writes the marker that a browser shows before an item of an ordered list.
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_NUMERAL_VALUES = {
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
};
const MAX_ROMAN_NUMBER = 3999;

const LIST_STYLES_BY_TYPE_ATTRIBUTE = new Map([
  ['a', 'lower-alpha'],
  ['A', 'upper-alpha'],
  ['i', 'lower-roman'],
  ['I', 'upper-roman'],
]);

/** `z` is followed by `aa`. */
function formatLetters(itemNumber: number): string {
  if (itemNumber === 0) return '';
  const prefix = formatLetters(Math.floor((itemNumber - 1) / ALPHABET.length));
  return prefix + ALPHABET.charAt((itemNumber - 1) % ALPHABET.length);
}

function formatRomanNumeral(itemNumber: number): string {
  for (const [numeral, value] of Object.entries(ROMAN_NUMERAL_VALUES)) {
    if (itemNumber >= value) return numeral + formatRomanNumeral(itemNumber - value);
  }
  return '';
}

/** Returns the CSS `list-style-type` that `element` itself declares, or an empty string. */
export function getListStyle(element: HTMLElement): string {
  const type = element.getAttribute('type') ?? '';
  return element.style.listStyleType || (LIST_STYLES_BY_TYPE_ATTRIBUTE.get(type) ?? '');
}

/** As in CSS, an `itemNumber` that `listStyle` cannot represent is written in digits. */
export function formatListMarker(itemNumber: number, listStyle: string): string {
  let marker = String(itemNumber);
  if (itemNumber > 0 && /-(alpha|latin)$/.test(listStyle)) marker = formatLetters(itemNumber);
  if (itemNumber > 0 && itemNumber <= MAX_ROMAN_NUMBER && listStyle.endsWith('-roman'))
    marker = formatRomanNumeral(itemNumber);
  return `${listStyle.startsWith('upper-') ? marker.toUpperCase() : marker}. `;
}
