import { skipToken } from '@reduxjs/toolkit/query';
import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBar } from '../../components/HeaderBar';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { CONTENT_COLUMN } from '../../components/useListContentStyle';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { useListPagesByDateQuery } from '../pages/pagesApi';
import { useSettings } from '../settings/SettingsContext';
import { useListTabsQuery } from '../tabs/tabsApi';
import { DestinationFields } from './DestinationFields';
import { PageChoice } from './PageChoice';
import { SharedContentCard } from './SharedContentCard';
import { useSharedFiles } from './useSharedFiles';
import { useSubmitShare } from './useSubmitShare';

export function ShareInScreen({ navigation, route }: ScreenProps<'ShareIn'>): ReactElement {
  const { content } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const files = useSharedFiles(content.files);
  const { submitShare, failure } = useSubmitShare({ navigation, route });
  const { lastTabId } = useSettings();
  const [chosenTabId, setChosenTabId] = useState<string | null>(null);
  const [date, setDate] = useState(useCalendar().today);
  const [chosenPageId, setChosenPageId] = useState<string | null>(null);

  const tabsQuery = useListTabsQuery();
  const tabs = tabsQuery.data;
  const tab = tabs?.find(({ id }) => id === (chosenTabId ?? lastTabId)) ?? tabs?.[0] ?? null;
  const { currentData: pages = [] } = useListPagesByDateQuery(
    tab ? { tabId: tab.id, date } : skipToken,
  );
  const pageId = pages.find(({ id }) => id === chosenPageId)?.id ?? null;

  const closeButton = (
    <IconButton icon={X} label={t('common.cancel')} onPress={() => navigation.goBack()} />
  );
  if (!tabs || !files) {
    return (
      <FallbackScreen headerLeading={closeButton}>
        <QueryFallback query={tabsQuery} />
      </FallbackScreen>
    );
  }
  if (content.text === '' && files.length === 0) {
    return (
      <FallbackScreen headerLeading={closeButton}>
        <EmptyState
          icon={Inbox}
          title={t('shareIn.empty.title')}
          message={t('shareIn.empty.message')}
        >
          <Button label={t('common.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </FallbackScreen>
    );
  }

  const hasUsableContent = content.text !== '' || files.some((file) => !file.failureReason);
  return (
    <TabAccent colour={tab?.colour}>
      <Screen>
        <HeaderBar leading={closeButton} />
        <ScreenScrollView>
          <Text role="heading" variant="display" style={styles.title}>
            {t('shareIn.title')}
          </Text>
          <SharedContentCard content={content} files={files} />
          <DestinationFields
            tabs={tabs}
            selectedTab={tab}
            date={date}
            onTabChange={setChosenTabId}
            onDateChange={setDate}
          />
          <PageChoice pages={pages} selectedPageId={pageId} onSelect={setChosenPageId} />
        </ScreenScrollView>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          {failure?.pageId === pageId && <Banner message={failure.message} />}
          <Button
            label={tab ? t('shareIn.confirm', { tab: tab.name }) : t('shareIn.needsTab')}
            disabled={!tab || !hasUsableContent}
            onPress={() => tab && void submitShare({ tabId: tab.id, date, pageId })}
          />
        </View>
      </Screen>
    </TabAccent>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.xs, marginBottom: spacing.lg },
  footer: { ...CONTENT_COLUMN, gap: spacing.sm, paddingVertical: spacing.md },
});
