// Converts the blocks that the schema lacks to paragraphs, with the lines of the source.
import { renameElement } from './pastedElements';

const TABLE_CELL_SEPARATOR = ' | ';
const BLOCK_SELECTOR = 'p, div, h1, h2, ul, blockquote';
/** Browsers put these on their own line, but ProseMirror joins their text to its neighbours'. */
const UNRECOGNIZED_BLOCK_SELECTOR =
  'center, details, legend, main, nav, summary, :is(a, span):is([style*="display: block"], [style*="display:block"])';
/** Only the layout separates the children of a flex or grid container. */
const LAYOUT_CHILD_SELECTOR =
  ':is([style*="display: flex"], [style*="display: grid"]) > * + :is(a, span)';

function flattenTableRow(row: HTMLTableRowElement): void {
  [...row.cells].forEach((cell, index) => {
    const cellText = cell.textContent.trim();
    for (const block of cell.querySelectorAll('p, div')) {
      if (block.textContent.trim() === cellText) renameElement(block, 'span');
    }
    if (index > 0) cell.before(TABLE_CELL_SEPARATOR);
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

/** Chromium copies `white-space` as a longhand, and ProseMirror reads only the shorthand. */
function restoreWhiteSpace({ style }: HTMLElement): void {
  if (style.getPropertyValue('white-space-collapse') !== 'collapse') style.whiteSpace = 'pre-wrap';
}

/** A line break between blocks is one blank line. Parsed as a hard break, it would be two. */
function convertBlankLine(lineBreak: Element): void {
  const previous = lineBreak.previousSibling;
  if (previous instanceof Element && previous.matches(BLOCK_SELECTOR))
    renameElement(lineBreak, 'p');
}

export function convertBlocks(root: Element): void {
  root.querySelectorAll<HTMLElement>('[style*="white-space-collapse"]').forEach(restoreWhiteSpace);
  for (const block of root.querySelectorAll(UNRECOGNIZED_BLOCK_SELECTOR))
    renameElement(block, 'div');
  for (const child of root.querySelectorAll(LAYOUT_CHILD_SELECTOR)) child.before(' ');
  root.querySelectorAll('pre').forEach(flattenPreformatted);
  root.querySelectorAll('tr').forEach(flattenTableRow);
  for (const section of root.querySelectorAll('table, caption, thead, tbody, tfoot'))
    renameElement(section, 'div');
  root.querySelectorAll('br:not(.Apple-interchange-newline)').forEach(convertBlankLine);
}
