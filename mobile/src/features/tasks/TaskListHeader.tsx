import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Headline } from '../../components/Headline';
import { spacing } from '../../theme/tokens';
import { useUpdateSettingsMutation } from '../settings/settingsApi';
import { TabFilter } from '../tabs/TabFilter';
import { useTaskFilter } from './useTaskFilter';

/** A headline above the Tab filter. */
export function TaskListHeader({
  caption,
  title,
}: {
  caption: string;
  title: string;
}): ReactElement {
  const { tabs, selectedTab } = useTaskFilter();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <>
      <Headline caption={caption} title={title} />
      {tabs.length > 1 && (
        <View style={styles.filter}>
          <TabFilter
            tabs={tabs}
            selectedTabId={selectedTab?.id ?? null}
            onSelect={(taskFilterTabId) => void updateSettings({ taskFilterTabId })}
          />
        </View>
      )}
    </>
  );
}

// The filter scrolls from edge to edge, through the padding of the list.
const styles = StyleSheet.create({ filter: { marginHorizontal: -spacing.lg } });
