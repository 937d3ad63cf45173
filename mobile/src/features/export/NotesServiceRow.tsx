import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useSettings } from '../settings/SettingsContext';
import { NotesServiceSheet } from './NotesServiceSheet';

export function NotesServiceRow(): ReactElement {
  const { t } = useTranslation();
  const isConnected = useSettings().notesServiceAddress !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Send}
        label={t('export.notesService.title')}
        value={t(isConnected ? 'export.notesService.connected' : 'export.notesService.connect')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NotesServiceSheet onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}
