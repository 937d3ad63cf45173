import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { TabAccent } from '../../theme/TabAccent';
import { createStylesHook } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import { IndexTab } from './IndexTab';
import type { Tab } from './tabsRepository';
import { useRevealSelectedTab } from './useRevealSelectedTab';

/** How much of the earlier Tabs stays visible before the selected one. */
const LEADING_SCROLL_MARGIN = 100;

interface TabBarProps {
  tabs: Omit<Tab, 'sortOrder'>[];
  selectedTabId: string;
  onSelect: (tabId: string) => void;
}

export const TabBar = memo(function TabBar({
  tabs,
  selectedTabId,
  onSelect,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const { scrollViewRef, revealSelectedTab } = useRevealSelectedTab(
    selectedTabId,
    LEADING_SCROLL_MARGIN,
  );

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ id, name, colour }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === selectedTabId}
            onPress={() => onSelect(id)}
            onLayout={(event) => revealSelectedTab(id, event)}
            style={styles.touchTarget}
          >
            <TabAccent colour={colour}>
              <IndexTab name={name} isSelected={id === selectedTabId} />
            </TabAccent>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderBottomWidth: 3, borderColor: colors.accent },
  tabs: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: size.touchTarget, justifyContent: 'flex-end' },
}));
