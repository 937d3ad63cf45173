import type { PageRow } from '../../db/entities';
import { MAX_BODY_BYTES, MAX_LIST_DEPTH } from '../../db/limits';
import { parseUntrustedJson } from '../../lib/untrustedJson';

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

const MIN_BYTES_PER_LINE = JSON.stringify({ type: 'paragraph' }).length;

/** A lower bound that refuses a huge text without converting it to paragraphs. */
export function isTextOverLimit(text: string): boolean {
  return (
    text.length > MAX_BODY_BYTES || text.split('\n').length * MIN_BYTES_PER_LINE > MAX_BODY_BYTES
  );
}

/** Each list level is a list and an item. The innermost item holds a paragraph with its text. */
const MAX_BLOCK_DEPTH = 2 * MAX_LIST_DEPTH + 2;

function isNode(value: unknown, maxDepth: number): boolean {
  if (maxDepth === 0 || typeof value !== 'object' || value === null) return false;
  const { type, text = '', marks = [], content = [] } = value as Record<string, unknown>;
  return (
    typeof type === 'string' &&
    typeof text === 'string' &&
    isNodeList(marks, 1) &&
    isNodeList(content, maxDepth - 1)
  );
}

/** Checks the shape and the depth only, so that the node types of a newer release pass. */
export function isNodeList(value: unknown, maxDepth = MAX_BLOCK_DEPTH): value is BodyNode[] {
  return Array.isArray(value) && value.every((node) => isNode(node, maxDepth));
}

/** `bodyJson` is damaged or nested too deeply. `plainText` still holds the page's text. */
export class UnreadableBodyError extends Error {}

/** Returns the top-level blocks. Throws UnreadableBodyError. */
export function parseBlocks(bodyJson: string): BodyNode[] {
  let blocks: unknown;
  try {
    blocks = (parseUntrustedJson(bodyJson) as BodyNode).content;
  } catch (error) {
    throw new UnreadableBodyError('bodyJson must be a JSON object', { cause: error });
  }
  if (isNodeList(blocks)) return blocks;
  throw new UnreadableBodyError(`bodyJson must hold nodes at most ${MAX_BLOCK_DEPTH} deep`);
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
