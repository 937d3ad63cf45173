import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { ROW_LAYOUT } from './rowLayout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  label: string;
  icon?: LucideIcon | undefined;
  value?: string | undefined;
  valueLeading?: ReactNode;
  color?: 'text' | 'accent' | 'danger';
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
}

const CHEVRON = <Icon icon={ChevronRight} size="small" color="secondary" />;

export function ListRow({
  label,
  icon,
  value,
  valueLeading,
  color = 'text',
  trailing = CHEVRON,
  style,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon && <Icon icon={icon} color={color === 'text' ? 'secondary' : color} />}
      <Text variant="row" color={color} style={styles.label}>
        {label}
      </Text>
      {valueLeading}
      {value !== undefined && (
        <Text color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: spacing.sm },
  label: { flex: 1 },
  value: { maxWidth: '45%', marginRight: -spacing.xs },
});
