import type { PageRow } from '../../db/entities';

/** A node of the editor's ProseMirror JSON. Lists nest, so readers recurse. */
export interface BodyNode {
  type: string;
  attrs?: Record<string, unknown> | undefined;
  content?: BodyNode[] | undefined;
  marks?: { type: string }[] | undefined;
  text?: string | undefined;
}

export type PageBody = Pick<PageRow, 'bodyJson' | 'plainText'>;

export interface OutlineHeading {
  /** The position among all headings of the document, empty ones included. */
  index: number;
  level: number;
  text: string;
}

function extractText(node: BodyNode): string {
  if (node.type === 'hardBreak') return '\n';
  const hasInlineContent = node.type === 'paragraph' || node.type === 'heading';
  return node.text ?? (node.content ?? []).map(extractText).join(hasInlineContent ? '' : '\n');
}

export function serializeBody(blocks: BodyNode[]): PageBody {
  const document = { type: 'doc', content: blocks };
  return { bodyJson: JSON.stringify(document), plainText: extractText(document) };
}

export const EMPTY_BODY = serializeBody([{ type: 'paragraph' }]);

/** Returns the top-level blocks of a `bodyJson` that the editor has accepted. */
export function parseBlocks(bodyJson: string): BodyNode[] {
  return (JSON.parse(bodyJson) as BodyNode).content ?? [];
}

function collectHeadings(nodes: BodyNode[]): BodyNode[] {
  return nodes.flatMap((node) =>
    node.type === 'heading' ? [node] : collectHeadings(node.content ?? []),
  );
}

export function listHeadings(blocks: BodyNode[]): OutlineHeading[] {
  return collectHeadings(blocks)
    .map((node, index) => ({
      index,
      level: Number(node.attrs?.level),
      text: extractText(node).trim(),
    }))
    .filter(({ text }) => text !== '');
}
