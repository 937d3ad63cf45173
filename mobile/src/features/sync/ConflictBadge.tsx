import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

export function ConflictBadge(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={Files} size="small" color="accent" />
      <Text variant="captionStrong" color="accent" style={styles.label}>
        {t('sync.conflict.badge')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.tint,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
}));
