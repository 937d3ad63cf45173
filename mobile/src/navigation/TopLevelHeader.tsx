import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { CONTENT_COLUMN } from '../components/useListContentStyle';
import { size, spacing } from '../theme/tokens';
import { BackButton } from './BackButton';
import { MenuButton } from './MenuButton';
import { useIsDrawerPermanent } from './useIsDrawerPermanent';

type TopLevelHeaderProps = PropsWithChildren<{ title?: string; leadingButton?: 'menu' | 'back' }>;

/** The header of a screen that the drawer leads to. `children` follow the title. */
export function TopLevelHeader({
  title,
  leadingButton = 'menu',
  children,
}: TopLevelHeaderProps): ReactElement {
  const isDrawerPermanent = useIsDrawerPermanent();
  const button = leadingButton === 'menu' ? <MenuButton /> : <BackButton isOutlined />;
  return (
    <View style={styles.header}>
      {!isDrawerPermanent && button}
      {title !== undefined && (
        <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs, paddingTop: spacing.sm },
});
