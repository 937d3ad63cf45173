import { parseBlocks, type BodyNode, type PageBody } from '../editor/body';

const LIST_INDENT = '   ';

function formatListItem(marker: string, blocks: string[]): string {
  return `${marker} ${blocks.join('\n').replaceAll('\n', `\n${LIST_INDENT}`)}`;
}

function convertNode({ type, attrs, text = '', content = [] }: BodyNode, index: number): string {
  const children = content.map(convertNode);
  switch (type) {
    case 'text':
      return text;
    case 'hardBreak':
      return '\n';
    case 'paragraph':
      return children.join('');
    case 'heading':
      return (index > 0 ? '\n' : '') + children.join('');
    case 'bulletList':
    case 'taskList':
      return children.join('\n');
    case 'listItem':
      return formatListItem('•', children);
    case 'taskItem':
      return formatListItem(attrs?.checked ? '☑' : '☐', children);
    default:
      throw new Error(`unknown node type ${type}`);
  }
}

/** Returns the text with its bullets and checkboxes, or `plainText` if `bodyJson` is unreadable. */
export function convertBodyToText({ bodyJson, plainText }: PageBody): string {
  try {
    return parseBlocks(bodyJson).map(convertNode).join('\n');
  } catch {
    return plainText;
  }
}
