import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { useSheet } from '../../../components/useSheet';
import type { Tab } from '../../tabs/tabsRepository';
import { PickerOption } from './PickerOption';

interface TabPickerSheetProps {
  tabs: Tab[];
  selectedTabId: string;
  onSelect: (tabId: string) => void;
  onClosed: () => void;
}

export function TabPickerSheet({
  tabs,
  selectedTabId,
  onSelect,
  onClosed,
}: TabPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <Sheet sheet={sheet} title={t('tabs.tab')}>
      {tabs.map(({ id, name, colour }) => (
        <PickerOption
          key={id}
          label={name}
          tabColour={colour}
          isSelected={id === selectedTabId}
          onPress={() => sheet.close(() => onSelect(id))}
        />
      ))}
    </Sheet>
  );
}
