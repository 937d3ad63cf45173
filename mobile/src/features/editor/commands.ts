/** Every editor command with its hardware shortcut. `Mod` is Command on iOS and Control on Android. */
export const COMMAND_SHORTCUTS = {
  bold: 'Mod-b',
  italic: 'Mod-i',
  underline: 'Mod-u',
  highlight: 'Mod-Shift-h',
  heading: 'Mod-Alt-1',
  subheading: 'Mod-Alt-2',
  bulletList: 'Mod-Shift-8',
  checklist: 'Mod-Shift-9',
  timeStamp: 'Mod-Shift-d',
  undo: 'Mod-z',
  redo: 'Mod-Shift-z',
} as const;

export type EditorCommand = keyof typeof COMMAND_SHORTCUTS;

export const EDITOR_COMMANDS = Object.keys(COMMAND_SHORTCUTS) as EditorCommand[];
