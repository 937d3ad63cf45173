import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { ROW_LAYOUT, ROW_TEXT_LAYOUT } from './rowLayout';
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
    <Touchable style={[ROW_LAYOUT, style]} {...props}>
      {icon && <Icon icon={icon} color={color === 'text' ? 'secondary' : color} />}
      <View style={ROW_TEXT_LAYOUT}>
        <Text variant="row" color={color} style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <View style={styles.value}>
            {valueLeading}
            <Text color="secondary" numberOfLines={1} style={styles.text}>
              {value}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.xs,
  },
});
