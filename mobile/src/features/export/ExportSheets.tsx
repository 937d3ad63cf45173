import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { useSettings } from '../settings/SettingsContext';
import { ExportDialog } from './ExportDialog';
import type { ExportedPage } from './exportedPage';
import { NotesServiceSheet } from './NotesServiceSheet';
import type { ExportTarget } from './prepareExport';

export type ExportSheetName = 'share' | 'connectNotesService' | ExportTarget;

interface ExportSheetsProps {
  page: ExportedPage;
  openSheet: ExportSheetName;
  onOpenSheet: (name: ExportSheetName) => void;
  onClosed: () => void;
}

export function ExportSheets({
  page,
  openSheet,
  onOpenSheet,
  onClosed,
}: ExportSheetsProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useSettings().notesServiceAddress !== null;
  const shareActions = [
    { icon: Mail, label: t('export.targets.email'), onPress: () => onOpenSheet('email') },
    { icon: FileText, label: t('export.targets.pdf'), onPress: () => onOpenSheet('pdf') },
    { icon: FileCode, label: t('export.targets.markdown'), onPress: () => onOpenSheet('markdown') },
    {
      icon: Send,
      label: t('export.targets.notesService'),
      onPress: () => onOpenSheet(isConnected ? 'notesService' : 'connectNotesService'),
    },
  ];

  switch (openSheet) {
    case 'share':
      return (
        <ActionSheet title={t('export.shareTitle')} actions={shareActions} onClosed={onClosed} />
      );
    case 'connectNotesService':
      return <NotesServiceSheet onSaved={() => onOpenSheet('notesService')} onClosed={onClosed} />;
    default:
      return <ExportDialog target={openSheet} page={page} onClosed={onClosed} />;
  }
}
