// The schema has no links, numbered lists, tables or images. These conversions keep their text.
import { Fragment, Slice, type ResolvedPos } from '@tiptap/pm/model';

const TABLE_CELL_SEPARATOR = ' | ';
const BLOCK_SELECTOR = 'p, div, h1, h2, ul, ol, table, pre, blockquote';

function renameElement(element: Element, tagName: string): Element {
  const replacement = element.ownerDocument.createElement(tagName);
  while (element.firstChild) replacement.append(element.firstChild);
  element.replaceWith(replacement);
  return replacement;
}

function appendLinkUrl(link: Element): void {
  const url = (link.getAttribute('href') ?? '').replace(/^(mailto|tel):/, '');
  const isVisible = link.textContent.includes(url.replace(/\/$/, ''));
  if (!isVisible && !url.startsWith('#')) link.append(` (${url})`);
}

/** Unwraps a paragraph that starts `container`, so that text put before it shares its line. */
function unwrapFirstParagraph(container: Element): void {
  const first = [...container.childNodes].find((node) => node.textContent?.trim());
  if (first instanceof Element && first.matches('p, div')) renameElement(first, 'span');
}

function flattenNumberedList(list: HTMLOListElement): void {
  let itemNumber = list.start;
  for (const item of list.querySelectorAll<HTMLLIElement>(':scope > li')) {
    if (item.hasAttribute('value')) itemNumber = item.value;
    unwrapFirstParagraph(item);
    renameElement(item, 'div').prepend(`${itemNumber}. `);
    itemNumber += 1;
  }
  renameElement(list, 'div');
}

function flattenTableRow(row: HTMLTableRowElement): void {
  [...row.cells].forEach((cell, index) => {
    if (cell.querySelectorAll(BLOCK_SELECTOR).length === 1) unwrapFirstParagraph(cell);
    if (index > 0) cell.prepend(TABLE_CELL_SEPARATOR);
    renameElement(cell, 'span');
  });
  renameElement(row, 'div');
}

/** Keeps the line breaks and indentation that HTML parsing would collapse. */
function flattenPreformatted(element: HTMLPreElement): void {
  for (const lineBreak of element.querySelectorAll('br')) lineBreak.replaceWith('\n');
  for (const block of element.querySelectorAll('div + div')) block.prepend('\n');
  const container = element.ownerDocument.createElement('div');
  for (const line of element.textContent.replace(/\n$/, '').split('\n')) {
    const paragraph = container.appendChild(element.ownerDocument.createElement('p'));
    paragraph.style.whiteSpace = 'pre';
    paragraph.textContent = line;
  }
  element.replaceWith(container);
}

export function convertPastedHtml(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const image of body.querySelectorAll('img')) image.replaceWith(image.alt);
  for (const heading of body.querySelectorAll('h3, h4, h5, h6')) renameElement(heading, 'h2');
  body.querySelectorAll('a[href]').forEach(appendLinkUrl);
  body.querySelectorAll('pre').forEach(flattenPreformatted);
  body.querySelectorAll('ol').forEach(flattenNumberedList);
  body.querySelectorAll('tr').forEach(flattenTableRow);
  for (const section of body.querySelectorAll('table, caption, thead, tbody, tfoot'))
    renameElement(section, 'div');
  return body.innerHTML;
}

/** Makes a paragraph of each line. ProseMirror's default drops blank lines. */
export function parsePastedText(text: string, position: ResolvedPos): Slice {
  const { schema } = position.doc.type;
  const paragraphs = text
    .split(/\r\n?|\n/)
    .map((line) =>
      schema.node('paragraph', null, line === '' ? [] : schema.text(line, position.marks())),
    );
  return new Slice(Fragment.from(paragraphs), 1, 1);
}
