import FolderInput from 'lucide-react-native/icons/folder-input';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListTodo from 'lucide-react-native/icons/list-todo';
import ListTree from 'lucide-react-native/icons/list-tree';
import Mic from 'lucide-react-native/icons/mic';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useStackNavigation } from '../../navigation/routes';
import { DeleteWhileRecordingDialog } from '../audio/DeleteWhileRecordingDialog';
import { useRecordingSession } from '../audio/useRecordingSession';
import { useCalendar } from '../calendar/CalendarContext';
import { ExportSheets, type ExportSheetName } from '../export/ExportSheets';
import { MovePageSheet } from '../pages/MovePageSheet';
import type { PageSummary } from '../pages/pageListRepository';
import type { Tab } from '../tabs/tabsRepository';
import { listHeadings } from './body';
import type { EditorBridge } from './EditorBridge';
import { OutlineSheet } from './OutlineSheet';
import { ShortcutsSheet } from './ShortcutsSheet';
import { useHasDocumentStatus } from './useHasDocumentStatus';

export type EditorSheetName =
  'menu' | 'outline' | 'move' | 'shortcuts' | 'deleteWhileRecording' | ExportSheetName;

interface EditorSheetsProps {
  bridge: EditorBridge;
  page: PageSummary;
  tab: Tab;
  openSheet: EditorSheetName;
  onOpenSheet: (name: EditorSheetName) => void;
  onClosed: () => void;
  onRecord: () => unknown;
  onDeletePage: () => unknown;
}

export function EditorSheets({
  bridge,
  page,
  tab,
  openSheet,
  onOpenSheet,
  onClosed,
  onRecord,
  onDeletePage,
}: EditorSheetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useCalendar();
  const isEditable = useHasDocumentStatus(bridge, 'editable');
  const recordingSession = useRecordingSession();
  const isRecordingHere = recordingSession?.recording.pageId === page.id;
  const menuActions: SheetAction[] = [
    { icon: Mic, label: t('audio.record'), isHidden: recordingSession !== null, onPress: onRecord },
    {
      icon: ListTree,
      label: t('editor.outline.title'),
      isHidden: !isEditable,
      onPress: () => onOpenSheet('outline'),
    },
    {
      icon: ListTodo,
      label: t('tasks.add'),
      onPress: () => navigation.navigate('NewTask', { tabId: page.tabId, pageId: page.id }),
    },
    { icon: FolderInput, label: t('pages.move.action'), onPress: () => onOpenSheet('move') },
    { icon: Share, label: t('export.share'), onPress: () => onOpenSheet('share') },
    { icon: Printer, label: t('export.targets.print'), onPress: () => onOpenSheet('print') },
    { icon: Keyboard, label: t('editor.shortcuts.title'), onPress: () => onOpenSheet('shortcuts') },
    {
      icon: Trash,
      label: t('pages.delete.action'),
      isDestructive: true,
      onPress: isRecordingHere ? () => onOpenSheet('deleteWhileRecording') : onDeletePage,
    },
  ];

  switch (openSheet) {
    case 'menu':
      return (
        <ActionSheet title={t('editor.menuTitle')} actions={menuActions} onClosed={onClosed} />
      );
    case 'outline':
      return (
        <OutlineSheet
          headings={isEditable ? listHeadings(bridge.session.getBlocks()) : []}
          onSelect={(index) => bridge.sendRequest({ type: 'scrollToHeading', index })}
          onClosed={onClosed}
        />
      );
    case 'move':
      return <MovePageSheet page={page} onClosed={onClosed} />;
    case 'deleteWhileRecording':
      return <DeleteWhileRecordingDialog onDeletePage={onDeletePage} onClosed={onClosed} />;
    case 'shortcuts':
      return <ShortcutsSheet onClosed={onClosed} />;
    default: {
      const formattedDate = formatDate(page.date, 'full');
      return (
        <ExportSheets
          page={{ ...bridge.session.getContent(), id: page.id, tab, formattedDate }}
          openSheet={openSheet}
          onOpenSheet={onOpenSheet}
          onClosed={onClosed}
        />
      );
    }
  }
}
