import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import type { ContentCounts } from '../backupRepository';

const COUNTED_ENTITIES = ['tab', 'page', 'task', 'attachment'] as const;

export function ContentsCard({ counts }: { counts: ContentCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {COUNTED_ENTITIES.map((entity) => {
        const count = counts[entity];
        const number = t('backup.contents.number', { number: count });
        const noun = t(`backup.contents.${entity}`, { count });
        return (
          <View
            key={entity}
            accessible
            role="group"
            aria-label={`${number} ${noun}`}
            style={styles.cell}
          >
            <Text variant="title">{number}</Text>
            <Text variant="caption" color="secondary">
              {noun}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  cell: { flexGrow: 1, alignItems: 'center' },
});
