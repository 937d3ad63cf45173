import { Extension, type ChainedCommands, type Editor } from '@tiptap/core';
import { lightFormat } from 'date-fns/lightFormat';
import {
  COMMAND_SHORTCUTS,
  EDITOR_COMMANDS,
  type EditorCommand,
} from '../src/features/editor/commands';
import type { CommandState } from '../src/features/editor/protocol';
import { insertWordInTitle, isTitleFocused } from './titleField';

interface CommandDefinition {
  apply: (chain: ChainedCommands) => ChainedCommands;
  /** The mark or node that makes the command active. */
  activeType?: string;
}

function formatTimeStamp(): string {
  return lightFormat(new Date(), 'HH:mm');
}

/** Inserts `HH:MM` as its own word after the selection, which it does not replace. */
function insertTimeStamp(chain: ChainedCommands): ChainedCommands {
  return chain.command(({ tr, commands }) => {
    if (!tr.selection.empty) commands.setTextSelection(tr.selection.to);
    const separator = /\S$/.test(tr.selection.$to.nodeBefore?.text ?? '') ? ' ' : '';
    tr.insertText(`${separator}${formatTimeStamp()} `);
    return true;
  });
}

const COMMAND_DEFINITIONS: Record<EditorCommand, CommandDefinition> = {
  bold: { apply: (chain) => chain.toggleBold(), activeType: 'bold' },
  italic: { apply: (chain) => chain.toggleItalic(), activeType: 'italic' },
  underline: { apply: (chain) => chain.toggleUnderline(), activeType: 'underline' },
  highlight: { apply: (chain) => chain.toggleHighlight(), activeType: 'highlight' },
  heading: {
    apply: (chain) =>
      chain.command(({ editor, commands }) =>
        editor.isActive('heading') ? commands.setParagraph() : commands.setHeading({ level: 1 }),
      ),
    activeType: 'heading',
  },
  subheading: { apply: (chain) => chain.toggleHeading({ level: 2 }) },
  bulletList: { apply: (chain) => chain.toggleBulletList(), activeType: 'bulletList' },
  checklist: { apply: (chain) => chain.toggleTaskList(), activeType: 'taskList' },
  timeStamp: { apply: insertTimeStamp },
  undo: { apply: (chain) => chain.undo() },
  redo: { apply: (chain) => chain.redo() },
};

export function runCommand(editor: Editor, command: EditorCommand): void {
  if (command === 'timeStamp' && isTitleFocused()) {
    insertWordInTitle(formatTimeStamp());
    return;
  }
  // Blurring commits an IME composition. Rebuilding its block first would repeat the word.
  if (editor.view.composing) editor.view.dom.blur();
  editor.view.focus();
  COMMAND_DEFINITIONS[command].apply(editor.chain()).scrollIntoView().run();
}

export function getCommandState(editor: Editor): CommandState {
  return {
    activeCommands: EDITOR_COMMANDS.filter((command) => {
      const { activeType } = COMMAND_DEFINITIONS[command];
      return activeType !== undefined && editor.isActive(activeType);
    }),
    // The history is the body's: from the title, Undo would remove text that may be off screen.
    canUndo: !isTitleFocused() && editor.can().undo(),
    canRedo: !isTitleFocused() && editor.can().redo(),
  };
}

export const CommandShortcuts = Extension.create({
  name: 'commandShortcuts',
  // Takes precedence over the shortcuts that the schema's extensions define.
  priority: 2000,
  addKeyboardShortcuts() {
    const createHandler = (command: EditorCommand) => () => {
      runCommand(this.editor, command);
      return true;
    };
    return Object.fromEntries(
      EDITOR_COMMANDS.map((command) => [COMMAND_SHORTCUTS[command], createHandler(command)]),
    );
  },
});
