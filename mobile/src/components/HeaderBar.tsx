import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/tokens';

type HeaderBarProps = PropsWithChildren<{ leading?: ReactNode; trailing?: ReactNode }>;

export function HeaderBar({ leading, trailing, children }: HeaderBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
