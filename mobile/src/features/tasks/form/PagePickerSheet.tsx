import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { QueryFallback } from '../../../components/QueryFallback';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheet } from '../../../components/useSheet';
import { spacing } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import type { PageSummary } from '../../pages/pageListRepository';
import { getPagePreview } from '../../pages/pagePreview';
import { useSearchPagesQuery } from '../../search/searchApi';
import { SearchField } from '../../search/SearchField';
import type { Tab } from '../../tabs/tabsRepository';
import { PickerOption } from './PickerOption';

interface PagePickerSheetProps {
  tabs: Tab[];
  selectedPageId: string | null;
  onSelect: (pageId: string | null) => void;
  onClosed: () => void;
}

/** Lists the newest pages of every Tab, narrowed by a search. */
export function PagePickerSheet({
  tabs,
  selectedPageId,
  onSelect,
  onClosed,
}: PagePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useCalendar();
  const sheet = useSheet(onClosed);
  const [query, setQuery] = useState('');
  const pagesQuery = useSearchPagesQuery({ query, tabId: null });
  const pages = pagesQuery.isError ? undefined : pagesQuery.data;
  const selectPage = (pageId: string | null): void => sheet.close(() => onSelect(pageId));

  function renderPage(page: PageSummary): ReactElement {
    const tab = tabs.find(({ id }) => id === page.tabId);
    return (
      <PickerOption
        key={page.id}
        label={getPagePreview(page).title}
        detail={[tab?.name, formatDate(page.date, 'short')].join(' · ')}
        tabColour={tab?.colour}
        isSelected={page.id === selectedPageId}
        onPress={() => selectPage(page.id)}
      />
    );
  }

  const removeButton = (
    <Button variant="secondary" label={t('tasks.link.remove')} onPress={() => selectPage(null)} />
  );
  return (
    <Sheet
      isFullHeight
      sheet={sheet}
      title={t('tasks.link.title')}
      footer={selectedPageId === null ? undefined : removeButton}
    >
      <View style={styles.search}>
        <SearchField label={t('tasks.link.search')} value={query} onChangeText={setQuery} />
      </View>
      {pages ? pages.map(renderPage) : <QueryFallback query={pagesQuery} />}
      {pages?.length === 0 && (
        <Text color="secondary" style={styles.message}>
          {t(query.trim() === '' ? 'tasks.link.noPages' : 'tasks.link.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', marginVertical: spacing.sm },
  message: { padding: spacing.xxl, textAlign: 'center' },
});
