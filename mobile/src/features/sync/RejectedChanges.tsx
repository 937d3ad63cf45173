import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { useListRejectedChangesQuery, useRetryRejectedChangeMutation } from './syncApi';

export function RejectedChanges(): ReactElement | null {
  const { t } = useTranslation();
  const { data: changes = [] } = useListRejectedChangesQuery();
  const [retryChange] = useRetryRejectedChangeMutation();
  if (changes.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('sync.rejected.section')}</SectionLabel>
      <RowGroup>
        {changes.map(({ sequence, entity, name, rejectionCode }) => {
          const title = [t(`sync.rejected.entity.${entity}`), name].filter(Boolean).join(' · ');
          return (
            <View key={sequence} style={styles.row}>
              <View style={styles.text}>
                <Text variant="labelMedium" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption" color="secondary">
                  {t(`sync.rejected.reason.${rejectionCode}`)}
                </Text>
              </View>
              <Button
                variant="link"
                label={t('common.retry')}
                aria-label={t('sync.rejected.retry', { name: title })}
                onPress={() => void retryChange(sequence)}
              />
            </View>
          );
        })}
      </RowGroup>
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('sync.rejected.note')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  note: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
