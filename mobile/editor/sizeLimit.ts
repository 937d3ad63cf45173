import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { MAX_BODY_BYTES } from '../src/db/limits';
import { isTextOverLimit, serializeBody } from '../src/features/editor/body';
import { postEvent } from './messaging';

const ENVELOPE_BYTES = serializeBody([]).bodyJson.length;

const encoder = new TextEncoder();
const byteCountsByBlock = new WeakMap<Node, number>();

/** Returns the size of the document's `bodyJson`, serializing only the blocks that are new. */
function measureBodyBytes(document: Node): number {
  const separatorBytes = document.childCount - 1;
  let totalBytes = ENVELOPE_BYTES + separatorBytes;
  for (const block of document.children) {
    const byteCount = byteCountsByBlock.get(block) ?? encoder.encode(JSON.stringify(block)).length;
    byteCountsByBlock.set(block, byteCount);
    totalBytes += byteCount;
  }
  return totalBytes;
}

/** Refuses any edit that would take the body past its limit. */
export const SizeLimit = Extension.create({
  name: 'sizeLimit',
  addProseMirrorPlugins: () => [
    new Plugin({
      filterTransaction(transaction, state) {
        if (!transaction.docChanged) return true;
        const byteCount = measureBodyBytes(transaction.doc);
        const isAllowed = byteCount <= MAX_BODY_BYTES || byteCount < measureBodyBytes(state.doc);
        if (!isAllowed) postEvent({ type: 'notice', notice: 'bodyTooLarge' });
        return isAllowed;
      },
      props: {
        handleDOMEvents: {
          paste(_view, event) {
            if (!isTextOverLimit(event.clipboardData?.getData('text/plain') ?? '')) return false;
            event.preventDefault();
            postEvent({ type: 'notice', notice: 'bodyTooLarge' });
            return true;
          },
        },
      },
    }),
  ],
});
