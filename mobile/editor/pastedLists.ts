// Converts the lists of other apps to the schema's bullet list and checklist, or to text.
import { formatListMarker, getListStyle } from './listMarkers';
import { renameElement } from './pastedElements';

/** Unwraps a block that starts `item`, so that text put before it shares its line. */
function unwrapFirstBlock(item: Element): void {
  const first = [...item.childNodes].find((node) => node.textContent?.trim());
  if (first instanceof Element && first.matches('p, div, h1, h2'))
    unwrapFirstBlock(renameElement(first, 'span'));
}

function flattenOrderedList(list: HTMLOListElement): void {
  const items = list.querySelectorAll<HTMLLIElement>(':scope > li');
  let itemNumber = list.reversed && !list.hasAttribute('start') ? items.length : list.start;
  for (const item of items) {
    if (item.hasAttribute('value')) itemNumber = item.value;
    const marker = formatListMarker(itemNumber, getListStyle(item) || getListStyle(list));
    unwrapFirstBlock(item);
    renameElement(item, 'div').prepend(marker);
    itemNumber += list.reversed ? -1 : 1;
  }
  renameElement(list, 'div');
}

/** Google Docs gives the item a checkbox role and image; rendered Markdown has an input. */
function convertChecklistItem(item: Element): void {
  const input = item.querySelector<HTMLInputElement>(
    ':scope > [type=checkbox], :scope > p > [type=checkbox]',
  );
  if (!input && !item.matches('[role=checkbox]')) return;
  item.querySelector(':scope > img')?.remove();
  item.setAttribute('data-type', 'taskItem');
  item.setAttribute('data-checked', String(input?.checked ?? item.matches('[aria-checked=true]')));
  item.parentElement?.setAttribute('data-type', 'taskList');
}

/** Word writes a list item as a paragraph that starts with its marker. A bullet is one character. */
function convertWordBullet(marker: Element): void {
  const paragraph = marker.closest('p');
  if (!paragraph || !/^\D$/.test(marker.textContent.trim())) return;
  marker.remove();
  if (!paragraph.previousElementSibling?.matches('ul'))
    paragraph.before(paragraph.ownerDocument.createElement('ul'));
  const item = renameElement(paragraph, 'li');
  item.previousElementSibling?.append(item);
}

export function convertLists(root: Element): void {
  root.querySelectorAll('[style*="mso-list"][style*="Ignore"]').forEach(convertWordBullet);
  root.querySelectorAll('ul > li').forEach(convertChecklistItem);
  root.querySelectorAll('ol').forEach(flattenOrderedList);
}
