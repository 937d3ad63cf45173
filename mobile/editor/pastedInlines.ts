// Writes the meaning of inline elements that the schema lacks into their text.
const BASELINE_CHARACTERS = '0123456789+-−n';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻ⁿ';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋ₙ';

const STRIKETHROUGH_SELECTOR = 's, del, strike, span[style*="line-through"]';
const STRIKETHROUGH_DELIMITER = '~~';

function appendLinkUrl(link: Element): void {
  const url = (link.getAttribute('href') ?? '').replace(/^(mailto|tel):/, '');
  const isVisible = link.textContent.includes(url.replace(/\/$/, ''));
  if (!isVisible && !url.startsWith('#')) link.append(` (${url})`);
}

/** Keeps `10⁶` from becoming `106`. Text that has no such form, like `st` or `[1]`, is unchanged. */
function replaceBaselineCharacters(element: Element, replacements: string): void {
  const characters = Array.from(
    element.textContent,
    (character) => replacements[BASELINE_CHARACTERS.indexOf(character)],
  );
  if (!characters.includes(undefined)) element.textContent = characters.join('');
}

function delimitStrikethrough(element: Element): void {
  const isInherited = element.parentElement?.closest(
    `${STRIKETHROUGH_SELECTOR}, [data-checked=true]`,
  );
  if (isInherited || element.textContent.trim() === '') return;
  element.prepend(STRIKETHROUGH_DELIMITER);
  element.append(STRIKETHROUGH_DELIMITER);
}

export function convertInlines(root: Element): void {
  for (const image of root.querySelectorAll('img')) image.replaceWith(image.alt);
  root.querySelectorAll('a[href]').forEach(appendLinkUrl);
  for (const element of root.querySelectorAll<HTMLElement>('sup, sub, span')) {
    if (element.localName === 'sup' || element.style.verticalAlign === 'super')
      replaceBaselineCharacters(element, SUPERSCRIPT_CHARACTERS);
    if (element.localName === 'sub' || element.style.verticalAlign === 'sub')
      replaceBaselineCharacters(element, SUBSCRIPT_CHARACTERS);
  }
  root.querySelectorAll(STRIKETHROUGH_SELECTOR).forEach(delimitStrikethrough);
}
