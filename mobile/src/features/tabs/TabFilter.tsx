import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { CONTENT_COLUMN } from '../../components/useListContentStyle';
import { spacing } from '../../theme/tokens';
import { TabChip } from './TabChip';
import type { Tab } from './tabsRepository';
import { useRevealSelectedTab } from './useRevealSelectedTab';

/** About two chips, so that the first two Tabs leave "All Tabs" in view. */
const LEADING_SCROLL_MARGIN = 200;

interface TabFilterProps {
  tabs: Tab[];
  /** Null means all Tabs. */
  selectedTabId: string | null;
  onSelect: (tabId: string | null) => void;
}

/** A scrolling row of chips that limits a list to one Tab. */
export const TabFilter = memo(function TabFilter({
  tabs,
  selectedTabId,
  onSelect,
}: TabFilterProps): ReactElement {
  const { t } = useTranslation();
  const { scrollViewRef, revealSelectedTab } = useRevealSelectedTab(
    selectedTabId,
    LEADING_SCROLL_MARGIN,
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('tabs.filter.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        aria-checked={selectedTabId === null}
        label={t('tabs.filter.all')}
        variant={selectedTabId === null ? 'selected' : 'outlined'}
        onPress={() => onSelect(null)}
        onLayout={(event) => revealSelectedTab(null, event)}
      />
      {tabs.map((tab) => (
        <TabChip
          key={tab.id}
          tab={tab}
          isSelected={tab.id === selectedTabId}
          onSelect={onSelect}
          onLayout={(event) => revealSelectedTab(tab.id, event)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, paddingHorizontal: 0, flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
});
