import type { BodyNode } from '../editor/body';

/** An underscore inside a word, and an ampersand that starts no entity, are not syntax. */
const INLINE_SYNTAX = /[\\`*[\]<~|]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])/gi;

const MARK_SYNTAX: { type: string; tag: string; delimiter?: string }[] = [
  { type: 'italic', tag: 'em', delimiter: '*' },
  { type: 'bold', tag: 'strong', delimiter: '**' },
  { type: 'underline', tag: 'u' },
  { type: 'highlight', tag: 'mark' },
];

export function escapeInlineText(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&');
}

/** Next to a letter or another delimiter, CommonMark can read asterisks as text. */
function allowsDelimiter(neighbour: BodyNode | undefined, characterIndex: 0 | -1): boolean {
  const character = neighbour?.text?.at(characterIndex) ?? ' ';
  return character === ' ' || (/\p{P}/u.test(character) && !neighbour?.marks?.length);
}

function convertInlineNode(node: BodyNode, index: number, siblings: BodyNode[]): string {
  if (node.type === 'hardBreak') return '\n';
  if (node.text === undefined) throw new Error(`unknown inline node type ${node.type}`);
  const text = escapeInlineText(node.text);
  let markedText = text.trim();
  if (markedText === '' || !node.marks) return text;

  // A delimiter must touch the text that it encloses.
  const leadingSpace = text.slice(0, text.length - text.trimStart().length);
  const trailingSpace = text.slice(text.trimEnd().length);
  const usesDelimiters =
    (leadingSpace !== '' || allowsDelimiter(siblings[index - 1], -1)) &&
    (trailingSpace !== '' || allowsDelimiter(siblings[index + 1], 0));
  for (const { type, tag, delimiter } of MARK_SYNTAX) {
    if (!node.marks.some((mark) => mark.type === type)) continue;
    markedText =
      delimiter && usesDelimiters
        ? delimiter + markedText + delimiter
        : `<${tag}>${markedText}</${tag}>`;
  }
  return leadingSpace + markedText + trailingSpace;
}

/** A hard break becomes "\n". Underline and highlight, which Markdown lacks, become HTML tags. */
export function convertInlineNodes(nodes: BodyNode[] = []): string {
  return nodes.map(convertInlineNode).join('');
}
