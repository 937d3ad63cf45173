import { findParentNodeClosestToPos, type Editor } from '@tiptap/core';

/**
 * Toggles a checklist item without focusing the body. Tiptap's own listener focuses it, which on
 * a phone opens the keyboard and scrolls from the item to the caret.
 */
export function interceptCheckboxChanges({ view }: Editor): void {
  function handleChange(event: Event): void {
    const checkbox = event.target;
    if (!view.editable || !(checkbox instanceof HTMLInputElement)) return;
    const paragraph = checkbox.closest('li')?.querySelector('p');
    if (!paragraph) return;
    const position = view.state.doc.resolve(view.posAtDOM(paragraph, 0));
    const item = findParentNodeClosestToPos(position, ({ type }) => type.name === 'taskItem');
    if (!item) return;
    event.stopPropagation();
    view.dispatch(view.state.tr.setNodeAttribute(item.pos, 'checked', checkbox.checked));
  }

  view.dom.addEventListener('change', handleChange, { capture: true });
}
