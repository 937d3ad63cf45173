import { useSettings } from '../settings/SettingsContext';
import { useListTabsQuery } from '../tabs/tabsApi';
import type { Tab } from '../tabs/tabsRepository';

/** Returns the Tabs and the remembered filter. A filter on a deleted Tab means every Tab. */
export function useTaskFilter(): { tabs: Tab[]; selectedTab: Tab | undefined } {
  const { taskFilterTabId } = useSettings();
  const { data: tabs = [] } = useListTabsQuery();
  return { tabs, selectedTab: tabs.find(({ id }) => id === taskFilterTabId) };
}
