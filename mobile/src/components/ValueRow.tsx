import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ROW_LAYOUT, ROW_TEXT_LAYOUT } from './rowLayout';
import { Text } from './Text';

interface ValueRowProps {
  icon: LucideIcon;
  label: string;
  /** Text, or a control that stays accessible on its own. */
  value: string | ReactElement;
}

/** A row of a RowGroup that is not a button. */
export function ValueRow({ icon, label, value }: ValueRowProps): ReactElement {
  const isText = typeof value === 'string';
  return (
    <View accessible={isText} style={ROW_LAYOUT}>
      <Icon icon={icon} color="secondary" />
      <View style={ROW_TEXT_LAYOUT}>
        <Text variant="row">{label}</Text>
        {isText ? <Text color="secondary">{value}</Text> : value}
      </View>
    </View>
  );
}
