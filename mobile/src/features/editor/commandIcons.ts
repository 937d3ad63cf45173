import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Clock from 'lucide-react-native/icons/clock';
import Heading from 'lucide-react-native/icons/heading';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { EditorCommand } from './commands';

export const COMMAND_ICONS: Record<EditorCommand, LucideIcon> = {
  bold: Bold,
  italic: Italic,
  underline: Underline,
  highlight: Highlighter,
  heading: Heading,
  subheading: Heading2,
  bulletList: List,
  checklist: ListChecks,
  timeStamp: Clock,
  undo: Undo2,
  redo: Redo2,
};
