import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Spinner } from '../../components/Spinner';
import { ValueRow } from '../../components/ValueRow';
import { useCalendar } from '../calendar/CalendarContext';
import { toLocalDate } from '../calendar/localDate';
import type { SyncSummary } from './syncRepository';
import { useSyncNow } from './useSyncNow';

export function SyncDetails({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentDate, formatTime } = useCalendar();
  const { canSync, isSyncing, syncNow } = useSyncNow();
  const syncedAt = summary.lastPulledAt === null ? null : new Date(summary.lastPulledAt);
  return (
    <>
      <SectionLabel>{t('sync.section')}</SectionLabel>
      <RowGroup>
        <ValueRow
          icon={Clock}
          label={t('sync.lastSynced')}
          value={
            syncedAt
              ? `${formatRecentDate(toLocalDate(syncedAt))} ${formatTime(syncedAt)}`
              : t('sync.never')
          }
        />
        <ValueRow
          icon={CloudUpload}
          label={t('sync.pending')}
          value={t('sync.pendingCount', { count: summary.unsyncedCount })}
        />
        {canSync && (
          <ListRow
            icon={RefreshCw}
            color="accent"
            label={t('sync.syncNow')}
            disabled={isSyncing}
            trailing={isSyncing ? <Spinner label={t('sync.syncing')} /> : null}
            onPress={syncNow}
          />
        )}
      </RowGroup>
    </>
  );
}
