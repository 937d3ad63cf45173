import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { BackButton } from '../../navigation/BackButton';
import type { ScreenProps } from '../../navigation/routes';
import { useIsDrawerPermanent } from '../../navigation/useIsDrawerPermanent';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import type { PageLocation } from '../pages/pagesRepository';
import { useAdvanceDateOnResume } from '../pages/useAdvanceDateOnResume';
import { useListTabsQuery } from '../tabs/tabsApi';
import { ListPane } from './ListPane';
import { NotebookPanes } from './NotebookPanes';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const { tabId, date, openPageId } = route.params;
  const isWide = useIsWideWindow();
  const isDrawerPermanent = useIsDrawerPermanent();
  const tab = useListTabsQuery().data?.find(({ id }) => id === tabId);
  const closePage = useCallback(
    () => navigation.setParams({ openPageId: undefined }),
    [navigation],
  );
  const changeLocation = useCallback(
    (changes: Partial<PageLocation>) => navigation.setParams(changes),
    [navigation],
  );

  // With a page open, here or on a screen above, the list stays on that page's day.
  const isFocused = useIsFocused();
  useAdvanceDateOnResume(isFocused && openPageId === undefined ? date : null, changeLocation);

  // After rotation to a narrow window the editor covers the list, so Android Back closes it first.
  const isListCovered = !isWide && openPageId !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!isListCovered) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closePage();
        return true;
      });
      return () => subscription.remove();
    }, [isListCovered, closePage]),
  );

  function openPage(pageId: string): void {
    if (isWide || isListCovered) navigation.setParams({ openPageId: pageId });
    else navigation.navigate('Page', { pageId });
  }

  const list = (
    <ListPane
      location={{ tabId, date }}
      openPageId={openPageId}
      headerLeading={isDrawerPermanent ? <View style={styles.headerIndent} /> : <BackButton />}
      onLocationChange={changeLocation}
      onOpenPage={openPage}
    />
  );
  return (
    <TabAccent colour={tab?.colour}>
      <NotebookPanes
        list={list}
        openPageId={openPageId}
        onOpenPage={openPage}
        onClosePage={closePage}
      />
    </TabAccent>
  );
}

const styles = StyleSheet.create({ headerIndent: { width: spacing.md } });
