// The messages between the app and the editor document (mobile/editor).
import type { BodyNode } from './body';
import type { EditorCommand } from './commands';

/** The envelope type that separates these messages from those of the host library. */
export const EDITOR_MESSAGE_TYPE = 'DAYBINDER';

export interface EditorLabels {
  title: string;
  titlePlaceholder: string;
  previousPage: string;
  nextPage: string;
  body: string;
  bodyPlaceholder: string;
}

export interface EditorSelection {
  anchor: number;
  head: number;
}

export interface DocumentContent {
  title: string;
  bodyJson: string;
  /** Shown read-only when `bodyJson` does not match the editor's schema. */
  plainText: string;
}

export interface LoadRequest extends DocumentContent {
  type: 'load';
  selection: EditorSelection | null;
  labels: EditorLabels;
}

export interface ReplaceContentRequest {
  type: 'replaceContent';
  content: DocumentContent;
  /** The edit events that the app has received. If another is in transit, the document declines. */
  editCount: number;
}

export interface CaptionRequest {
  type: 'setCaption';
  caption: string;
  previousPageId: string | null;
  nextPageId: string | null;
}

export type EditorRequest =
  | LoadRequest
  | ReplaceContentRequest
  | { type: 'setTheme'; cssVariables: Record<string, string> }
  | CaptionRequest
  | { type: 'runCommand'; command: EditorCommand }
  | { type: 'scrollToHeading'; index: number }
  | { type: 'showSearchMatches'; query: string }
  | { type: 'blur' };

/** Replaces `deleteCount` top-level blocks at `index`. */
export interface BlockSplice {
  index: number;
  deleteCount: number;
  blocks: BodyNode[];
}

export interface CommandState {
  activeCommands: EditorCommand[];
  canUndo: boolean;
  canRedo: boolean;
}

export const EDITOR_NOTICES = [
  'bodyTooLarge',
  'filePasted',
  'listTooDeep',
  'titleTooLong',
  'titleOverflowed',
] as const;

export type EditorNotice = (typeof EDITOR_NOTICES)[number];

export type EditorEvent =
  | { type: 'ready' }
  | { type: 'loaded'; isReadOnly: boolean }
  /** `needsRestart`: the old or the new body is read-only, so only a new document can show it. */
  | { type: 'contentReplaced'; content: DocumentContent; needsRestart: boolean }
  | { type: 'titleChanged'; title: string }
  | { type: 'bodyChanged'; splice: BlockSplice }
  | { type: 'selectionChanged'; selection: EditorSelection }
  | { type: 'commandStateChanged'; commandState: CommandState }
  | { type: 'focusChanged'; isFocused: boolean }
  | { type: 'pageRequested'; pageId: string }
  | { type: 'notice'; notice: EditorNotice };

export function isEditEvent({ type }: EditorEvent): boolean {
  return type === 'titleChanged' || type === 'bodyChanged';
}
