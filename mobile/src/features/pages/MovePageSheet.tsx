import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { useRuntime } from '../../startup/runtime';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { CalendarPicker } from '../calendar/CalendarPicker';
import { TabChip } from '../tabs/TabChip';
import { useListTabsQuery } from '../tabs/tabsApi';
import type { PageSummary } from './pageListRepository';
import { useMovePageMutation } from './pagesApi';
import { useMonthPageCounts } from './useMonthPageCounts';

interface MovePageSheetProps {
  page: PageSummary;
  onClosed: () => void;
}

export function MovePageSheet({ page, onClosed }: MovePageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const { formatDate } = useCalendar();
  const sheet = useSheet(onClosed);
  const { data: tabs = [] } = useListTabsQuery();
  const [movePage] = useMovePageMutation();
  const [chosenTabId, setChosenTabId] = useState(page.tabId);
  // Sync can delete the chosen Tab while the sheet is open.
  const tabId = tabs.some(({ id }) => id === chosenTabId) ? chosenTabId : page.tabId;
  const [date, setDate] = useState(page.date);
  const monthProps = useMonthPageCounts(tabId, page.date);

  const selectedTab = tabs.find(({ id }) => id === tabId);
  const destination = { tab: selectedTab?.name, date: formatDate(date, 'dayMonth') };
  const isUnchanged = tabId === page.tabId && date === page.date;

  async function moveWithUndo(): Promise<void> {
    const { error } = await movePage({ id: page.id, tabId, date });
    if (error) return;
    toasts.show({
      message: t('pages.move.done', destination),
      action: { label: t('common.undo'), onPress: () => movePage(page) },
    });
  }

  const confirmButton = (
    <Button
      disabled={isUnchanged}
      label={isUnchanged ? t('pages.move.unchanged') : t('pages.move.confirm', destination)}
      onPress={() => sheet.close(moveWithUndo)}
    />
  );
  return (
    <TabAccent colour={selectedTab?.colour}>
      <Sheet sheet={sheet} title={t('pages.move.title')} footer={confirmButton}>
        <View role="radiogroup" aria-label={t('tabs.tab')} style={styles.tabs}>
          {tabs.map((tab) => (
            <TabChip
              key={tab.id}
              tab={tab}
              isSelected={tab.id === tabId}
              onSelect={setChosenTabId}
            />
          ))}
        </View>
        <CalendarPicker {...monthProps} selectedDate={date} onSelect={setDate} />
      </Sheet>
    </TabAccent>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: spacing.md },
});
