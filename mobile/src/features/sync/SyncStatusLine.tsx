import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useSyncStatus } from './useSyncStatus';

export function SyncStatusLine(): ReactElement {
  const { icon, color, label } = useSyncStatus();
  return (
    <View style={styles.line}>
      <Icon icon={icon} size="small" color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
