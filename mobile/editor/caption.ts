import type { CaptionRequest } from '../src/features/editor/protocol';
import { captionElement, nextPageButton, previousPageButton } from './elements';
import { postEvent } from './messaging';

function bindPageButton(button: HTMLButtonElement, pageId: string | null): void {
  button.disabled = pageId === null;
  button.onclick = pageId === null ? null : () => postEvent({ type: 'pageRequested', pageId });
}

export function showCaption({ caption, previousPageId, nextPageId }: CaptionRequest): void {
  captionElement.textContent = caption;
  bindPageButton(previousPageButton, previousPageId);
  bindPageButton(nextPageButton, nextPageId);
}
