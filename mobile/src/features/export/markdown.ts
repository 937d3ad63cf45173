// Writes CommonMark with GitHub's task lists. The user's text is escaped, so it renders as typed.
import { parseBlocks, type BodyNode, type PageBody } from '../editor/body';
import { convertInlineNodes, escapeInlineText } from './markdownInline';

const LINE_BREAK = /\r\n?|\n/;
const NO_BREAK_SPACE = '\u00a0';

export interface MarkdownAttachment {
  name: string;
  isImage: boolean;
  /** A percent-encoded link to the file. With null, only the name is listed. */
  url: string | null;
}

interface MarkdownPage extends PageBody {
  title: string;
  /** The line under the title, such as the Tab and the date. */
  caption: string;
  attachments: MarkdownAttachment[];
}

/** Escapes what would start a code block, a heading, a quote, a list or a rule. */
function escapeLineStart(line: string): string {
  return line
    .replace(/^[ \t]+/, (indent) => NO_BREAK_SPACE.repeat(indent.length))
    .replace(/^[#>+=:-]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');
}

function formatParagraph(inlineMarkdown: string): string {
  return inlineMarkdown.trimEnd().split(LINE_BREAK).map(escapeLineStart).join('  \n');
}

function formatHeading(level: number, inlineMarkdown: string): string {
  const text = joinLines(inlineMarkdown).trim().replace(/#+$/, '\\$&');
  return text && `${'#'.repeat(level)} ${text}`;
}

function joinLines(text: string): string {
  return text.split(LINE_BREAK).join(' ');
}

function joinBlocks(blocks: string[]): string {
  return blocks.filter((block) => block !== '').join('\n\n');
}

function convertListItem({ type, attrs, content = [] }: BodyNode): string {
  const checkbox = attrs?.checked ? '[x] ' : '[ ] ';
  // A blank line before a nested list would add spacing to every item of the outer list.
  const text = content
    .map((block) => (block.type.endsWith('List') ? '\n' : '\n\n') + convertBlock(block))
    .join('')
    .replace(/^\n\n( {2}\n)*/, '');
  return `- ${type === 'taskItem' ? checkbox : ''}${text.replace(/\n(?!\n)/g, '\n  ')}`.trimEnd();
}

function convertBlock({ type, attrs, content = [] }: BodyNode): string {
  switch (type) {
    case 'paragraph':
      return formatParagraph(convertInlineNodes(content));
    case 'heading':
      // Level 1 is the page's title.
      return formatHeading(attrs?.level === 2 ? 3 : 2, convertInlineNodes(content));
    case 'bulletList':
    case 'taskList':
      // An empty item under a line of text would turn that line into a heading.
      return content
        .map(convertListItem)
        .filter((item) => item !== '-')
        .join('\n');
    default:
      throw new Error(`unknown block node type ${type}`);
  }
}

/** Converts `plainText` instead if `bodyJson` is damaged or has a node from a newer release. */
export function convertBodyToMarkdown({ bodyJson, plainText }: PageBody): string {
  try {
    return joinBlocks(parseBlocks(bodyJson).map(convertBlock));
  } catch {
    return formatParagraph(escapeInlineText(plainText));
  }
}

function formatAttachment({ name, isImage, url }: MarkdownAttachment): string {
  const label = joinLines(escapeInlineText(name));
  if (url === null) return formatParagraph(label);
  return `${isImage ? '!' : ''}[${label}](${url})`;
}

/** Returns a whole file: the title, the caption, the body and, under a rule, the attachments. */
export function convertPageToMarkdown(page: MarkdownPage): string {
  const blocks = [
    formatHeading(1, escapeInlineText(page.title)),
    formatParagraph(escapeInlineText(page.caption)),
    convertBodyToMarkdown(page),
    page.attachments.length > 0 ? '---' : '',
    ...page.attachments.map(formatAttachment),
  ];
  return `${joinBlocks(blocks)}\n`;
}
