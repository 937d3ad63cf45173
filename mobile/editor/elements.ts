function getElement<Type extends HTMLElement>(id: string, constructor: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof constructor)) throw new Error(`#${id} is not an ${constructor.name}`);
  return element;
}

export const captionElement = getElement('caption', HTMLParagraphElement);
export const previousPageButton = getElement('previous-page', HTMLButtonElement);
export const nextPageButton = getElement('next-page', HTMLButtonElement);
export const titleElement = getElement('title', HTMLTextAreaElement);
export const bodyElement = getElement('body', HTMLDivElement);
