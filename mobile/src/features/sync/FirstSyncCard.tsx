import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { useGetSyncSummaryQuery } from './syncApi';
import { useSyncStatus } from './useSyncStatus';

/** The progress of the first upload and download. The server sends no total, so it shows a count. */
export function FirstSyncCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, icon, label } = useSyncStatus();
  const count = useGetSyncSummaryQuery().data?.storedPageCount ?? 0;
  const isRunning = name === 'uploading' || name === 'downloading';
  const progress =
    name === 'downloading'
      ? t('sync.firstSync.pageCount', { count })
      : t('sync.firstSync.uploading');
  return (
    <View role="status" style={styles.card}>
      {isRunning ? <Spinner label={t('sync.syncing')} /> : <Icon icon={icon} color="accent" />}
      <View style={styles.text}>
        <Text variant="chipStrong" color="accent">
          {label}
        </Text>
        <Text variant="caption" color="secondary">
          {isRunning ? progress : t('sync.firstSync.paused')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.tint,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
}));
