import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { ROW_LAYOUT } from './rowLayout';
import { Text } from './Text';

interface ValueRowProps {
  icon: LucideIcon;
  label: string;
  /** Text, or a control that stays accessible on its own. */
  value: string | ReactElement;
}

/** A row of a RowGroup that is not a button. A `value` that does not fit moves under the label. */
export function ValueRow({ icon, label, value }: ValueRowProps): ReactElement {
  const isText = typeof value === 'string';
  return (
    <View accessible={isText} style={styles.row}>
      <Icon icon={icon} color="secondary" />
      <View style={styles.text}>
        <Text variant="row">{label}</Text>
        {isText ? <Text color="secondary">{value}</Text> : value}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
