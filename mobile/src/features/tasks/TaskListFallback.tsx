import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { spacing } from '../../theme/tokens';

/** A QueryFallback with the gap below the header that a section label gives a loaded list. */
export function TaskListFallback(props: ComponentProps<typeof QueryFallback>): ReactElement {
  return (
    <View style={styles.fallback}>
      <QueryFallback {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ fallback: { flexGrow: 1, paddingTop: spacing.lg } });
