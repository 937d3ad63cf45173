import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useListContentStyle } from '../../components/useListContentStyle';
import { TopLevelHeader } from '../../navigation/TopLevelHeader';
import { TabAccent } from '../../theme/TabAccent';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { useCurrentMinute } from '../calendar/useCurrentMinute';
import { countDaysLeft, TRASH_RETENTION_DAYS } from './retention';
import { useListTrashItemsQuery, usePurgeTrashItemsMutation } from './trashApi';
import { TrashCard } from './TrashCard';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const contentStyle = useListContentStyle();
  const itemsQuery = useListTrashItemsQuery();
  const [purgeTrashItems] = usePurgeTrashItemsMutation();
  const [isConfirmingEmpty, setIsConfirmingEmpty] = useState(false);
  const items = itemsQuery.data ?? [];
  const hasItems = items.length > 0;

  const retentionNote = (
    <Text color="secondary" style={styles.retentionNote}>
      {t('trash.retention', { days: TRASH_RETENTION_DAYS })}
    </Text>
  );
  const emptyState = (
    <EmptyState
      icon={Trash}
      title={t('trash.emptyState.title')}
      message={t('trash.emptyState.message', { days: TRASH_RETENTION_DAYS })}
    />
  );
  return (
    <Screen>
      <TopLevelHeader title={t('trash.title')} leadingButton="back">
        {hasItems && (
          <Chip
            label={t('trash.empty.action')}
            maxFontScale={COMPACT_MAX_FONT_SCALE}
            onPress={() => setIsConfirmingEmpty(true)}
          />
        )}
      </TopLevelHeader>
      <FlatList
        data={items}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={hasItems ? retentionNote : null}
        ListEmptyComponent={itemsQuery.data ? emptyState : <QueryFallback query={itemsQuery} />}
        renderItem={({ item }) => (
          <TabAccent colour={item.colour}>
            <TrashCard item={item} daysLeft={countDaysLeft(item.deletedAt, now)} />
          </TabAccent>
        )}
      />
      {isConfirmingEmpty && (
        <ConfirmDialog
          title={t('trash.empty.title')}
          message={t('trash.empty.message', { count: items.length })}
          confirmLabel={t('trash.purge.action')}
          onConfirm={() => purgeTrashItems(items)}
          onClosed={() => setIsConfirmingEmpty(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  retentionNote: { marginHorizontal: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.lg },
});
