import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Chip } from '../../components/Chip';
import { Dot } from '../../components/Dot';
import { TabAccent } from '../../theme/TabAccent';
import type { Tab } from './tabsRepository';

interface TabChipProps extends Pick<ViewProps, 'onLayout'> {
  tab: Tab;
  isSelected: boolean;
  onSelect: (tabId: string) => void;
}

/** One option in a single choice of Tab. */
export function TabChip({ tab, isSelected, onSelect, onLayout }: TabChipProps): ReactElement {
  return (
    <TabAccent colour={tab.colour}>
      <Chip
        role="radio"
        aria-checked={isSelected}
        label={tab.name}
        leading={<Dot />}
        variant={isSelected ? 'selected' : 'outlined'}
        onPress={() => onSelect(tab.id)}
        onLayout={onLayout}
      />
    </TabAccent>
  );
}
