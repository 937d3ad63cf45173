/** Replaces `element` with a `tagName` element that has the same children and inline style. */
export function renameElement(element: Element, tagName: string): Element {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.style.cssText = element.getAttribute('style') ?? '';
  while (element.firstChild) replacement.append(element.firstChild);
  element.replaceWith(replacement);
  return replacement;
}
