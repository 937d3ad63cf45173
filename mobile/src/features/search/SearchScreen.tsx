import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { TopLevelHeader } from '../../navigation/TopLevelHeader';
import { TabFilter } from '../tabs/TabFilter';
import { useListTabsQuery } from '../tabs/tabsApi';
import { parseTerms } from './normalizeText';
import { SearchField } from './SearchField';
import { SearchMessage } from './SearchMessage';
import { SearchResults } from './SearchResults';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { data: tabs = [] } = useListTabsQuery();
  const [text, setText] = useState('');
  const [selectedTabId, setSelectedTabId] = useState(route.params?.tabId ?? null);
  // Sync can delete the selected Tab while this screen is open.
  const tabId = tabs.some(({ id }) => id === selectedTabId) ? selectedTabId : null;

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <TopLevelHeader leadingButton="back">
          <SearchField label={t('search.label')} value={text} onChangeText={setText} />
        </TopLevelHeader>
        {tabs.length > 1 && (
          <TabFilter tabs={tabs} selectedTabId={tabId} onSelect={setSelectedTabId} />
        )}
        {parseTerms(text).length > 0 ? (
          <SearchResults
            request={{ query: text.trim(), tabId }}
            tabs={tabs}
            onSearchAllTabs={() => setSelectedTabId(null)}
          />
        ) : (
          <SearchMessage>
            <EmptyState
              icon={Search}
              title={t('search.initial.title')}
              message={t('search.initial.message')}
            />
          </SearchMessage>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
