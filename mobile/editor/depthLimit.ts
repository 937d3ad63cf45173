import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { MAX_LIST_DEPTH } from '../src/db/limits';
import { postEvent } from './messaging';

const listDepthsByNode = new WeakMap<Node, number>();

/** Visits only the nodes that are new. */
function measureListDepth(node: Node): number {
  if (node.isTextblock) return 0;
  const depth =
    listDepthsByNode.get(node) ??
    node.children.reduce((maxDepth, child) => Math.max(maxDepth, measureListDepth(child)), 0) +
      Number(node.type.isInGroup('list'));
  listDepthsByNode.set(node, depth);
  return depth;
}

/** Refuses any edit that would nest lists past their limit. */
export const DepthLimit = Extension.create({
  name: 'depthLimit',
  addProseMirrorPlugins: () => [
    new Plugin({
      filterTransaction({ doc }) {
        const isAllowed = measureListDepth(doc) <= MAX_LIST_DEPTH;
        if (!isAllowed) postEvent({ type: 'notice', notice: 'listTooDeep' });
        return isAllowed;
      },
    }),
  ],
});
