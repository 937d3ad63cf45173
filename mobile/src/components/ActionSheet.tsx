import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

export interface SheetAction {
  label: string;
  icon?: LucideIcon;
  /** Runs after the sheet has closed. */
  onPress: () => unknown;
  isDestructive?: boolean;
  isHidden?: boolean;
  /** Set it on every action to make the sheet a single choice. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClosed: () => void;
}

export function ActionSheet({ title, actions, onClosed }: ActionSheetProps): ReactElement {
  const sheet = useSheet(onClosed);
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);
  return (
    <Sheet sheet={sheet} title={title}>
      {visibleActions.map(({ label, icon, onPress, isDestructive, isSelected }) => (
        <ListRow
          key={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          label={label}
          icon={icon}
          color={isDestructive ? 'danger' : 'text'}
          trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
          onPress={() => sheet.close(onPress)}
          style={styles.row}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs } });
