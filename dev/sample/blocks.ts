// Builders for the nodes of a page body.
import type { BodyNode } from '@daybinder/mobile/src/features/editor/body';

type Inline = string | BodyNode;

export function markText(
  type: 'bold' | 'italic' | 'underline' | 'highlight',
  text: string,
): BodyNode {
  return { type: 'text', marks: [{ type }], text };
}

export function buildParagraph(...inlines: Inline[]): BodyNode {
  const content = inlines.map((inline) =>
    typeof inline === 'string' ? { type: 'text', text: inline } : inline,
  );
  return { type: 'paragraph', content };
}

export function buildHeading(text: string, level = 1): BodyNode {
  return { type: 'heading', attrs: { level }, content: [{ type: 'text', text }] };
}

export function buildBulletList(...items: Inline[][]): BodyNode {
  return {
    type: 'bulletList',
    content: items.map((inlines) => ({ type: 'listItem', content: [buildParagraph(...inlines)] })),
  };
}

export function buildChecklist(checkedByText: Record<string, boolean>): BodyNode {
  const content = Object.entries(checkedByText).map(([text, checked]) => ({
    type: 'taskItem',
    attrs: { checked },
    content: [buildParagraph(text)],
  }));
  return { type: 'taskList', content };
}
