import { getSchema, wrappingInputRule, type JSONContent } from '@tiptap/core';
import { Bold } from '@tiptap/extension-bold';
import { Document } from '@tiptap/extension-document';
import { HardBreak } from '@tiptap/extension-hard-break';
import { Heading } from '@tiptap/extension-heading';
import { Highlight } from '@tiptap/extension-highlight';
import { Italic } from '@tiptap/extension-italic';
import { BulletList, ListItem, TaskItem, TaskList } from '@tiptap/extension-list';
import { Paragraph } from '@tiptap/extension-paragraph';
import { Text } from '@tiptap/extension-text';
import { Underline } from '@tiptap/extension-underline';
import { isNodeList } from '../src/features/editor/body';
import { parseUntrustedJson } from '../src/lib/untrustedJson';

/** Tiptap's own pattern also takes `+ `, which would remove the sign from `+ 20 for delivery`. */
const BULLET_INPUT_PATTERN = /^\s*[-*]\s$/;

/** These nodes and marks define the stored format of `bodyJson`. */
export const SCHEMA_EXTENSIONS = [
  Document,
  Paragraph,
  Text,
  Heading.configure({ levels: [1, 2] }),
  BulletList.extend({
    addInputRules() {
      return [wrappingInputRule({ find: BULLET_INPUT_PATTERN, type: this.type })];
    },
  }),
  ListItem,
  TaskList,
  TaskItem.configure({ nested: true, a11y: { checkboxLabel: (node) => node.textContent } }),
  HardBreak,
  Bold,
  Italic,
  Underline,
  Highlight,
];

/** Returns null if `bodyJson` does not match the schema. Tiptap would load it as a blank page. */
export function parseBody(bodyJson: string): JSONContent | null {
  try {
    const content = parseUntrustedJson(bodyJson) as JSONContent;
    if (!isNodeList(content.content)) return null;
    getSchema(SCHEMA_EXTENSIONS).nodeFromJSON(content).check();
    return content.type === Document.name ? content : null;
  } catch {
    return null;
  }
}
