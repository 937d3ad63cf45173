import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/theme';
import { iconSize, radius, size, spacing } from '../theme/tokens';
import { useIsDrawerClosed } from './useIsDrawerClosed';

interface DrawerRowProps {
  label: string;
  /** Without an icon, the row shows an index tab in the accent colour. */
  icon?: LucideIcon;
  openTaskCount?: number | undefined;
  isActive: boolean;
  onPress: () => void;
}

export function DrawerRow({
  label,
  icon,
  openTaskCount = 0,
  isActive,
  onPress,
}: DrawerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDrawerClosed = useIsDrawerClosed();
  return (
    <Touchable
      role="link"
      // A closed drawer stays mounted, where a hardware keyboard could activate its rows.
      tabIndex={isDrawerClosed ? -1 : 0}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.row, isActive && styles.active]}
    >
      {icon ? (
        <Icon icon={icon} color={isActive ? 'accent' : 'secondary'} />
      ) : (
        <View style={styles.marker} />
      )}
      <Text
        variant={isActive ? 'label' : 'labelMedium'}
        color={isActive ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {openTaskCount > 0 && (
        <Text
          variant="caption"
          color="secondary"
          aria-label={t('tasks.openCount', { count: openTaskCount })}
        >
          {openTaskCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.thumbnail,
  },
  active: { backgroundColor: colors.tint },
  marker: {
    width: iconSize.medium,
    height: 14,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.accent,
  },
  label: { flex: 1 },
}));
