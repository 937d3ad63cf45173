import type { Node } from '@tiptap/pm/model';
import type { BodyNode } from '../src/features/editor/body';
import type { BlockSplice } from '../src/features/editor/protocol';

/** ProseMirror reuses unchanged nodes, so comparing by identity finds the changed blocks. */
export function computeBlockSplice(previousDocument: Node, nextDocument: Node): BlockSplice {
  const previous = previousDocument.children;
  const next = nextDocument.children;
  const sharedLength = Math.min(previous.length, next.length);

  let prefixLength = 0;
  while (prefixLength < sharedLength && previous[prefixLength] === next[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  )
    suffixLength += 1;

  return {
    index: prefixLength,
    deleteCount: previous.length - prefixLength - suffixLength,
    blocks: next
      .slice(prefixLength, next.length - suffixLength)
      .map((block) => block.toJSON() as BodyNode),
  };
}
