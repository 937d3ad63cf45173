import { parseBlocks, type BodyNode, type PageBody } from '../../editor/body';

const MARK_TAGS = new Map([
  ['bold', 'strong'],
  ['italic', 'em'],
  ['underline', 'u'],
  ['highlight', 'mark'],
]);

/** The result is safe as element content and inside a double-quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function convertText({ text = '', marks = [] }: BodyNode): string {
  return marks.reduce((html, { type }) => {
    const tag = MARK_TAGS.get(type);
    return tag ? `<${tag}>${html}</${tag}>` : html;
  }, escapeHtml(text));
}

function convertNode(node: BodyNode): string {
  const content = (node.content ?? []).map(convertNode).join('');
  switch (node.type) {
    case 'text':
      return convertText(node);
    case 'hardBreak':
      return '<br>';
    case 'paragraph':
      return `<p>${content || '<br>'}</p>`;
    case 'heading':
      // h1 is the page's title.
      return node.attrs?.level === 2 ? `<h3>${content}</h3>` : `<h2>${content}</h2>`;
    case 'bulletList':
      return `<ul dir="auto">${content}</ul>`;
    case 'taskList':
      return `<ul dir="auto" class="checklist">${content}</ul>`;
    case 'listItem':
    case 'taskItem':
      return node.attrs?.checked ? `<li class="checked">${content}</li>` : `<li>${content}</li>`;
    default:
      throw new Error(`unknown node type ${node.type}`);
  }
}

/** Converts `plainText` instead if `bodyJson` is damaged or has a node from a newer release. */
export function convertBodyToHtml({ bodyJson, plainText }: PageBody): string {
  try {
    return parseBlocks(bodyJson).map(convertNode).join('');
  } catch {
    return `<p>${escapeHtml(plainText)}</p>`;
  }
}
