import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { useAccountState } from '../auth/useAccountState';
import { useCurrentMinute } from '../calendar/useCurrentMinute';
import { useGetSyncSummaryQuery } from './syncApi';
import { describeSyncStatus, type SyncStatusName } from './syncStatus';

type StatusName = SyncStatusName | 'loading';

interface StatusStyle {
  icon: LucideIcon;
  /** Only a state that needs the user's action stands out. */
  color: 'secondary' | 'danger';
}

const STATUS_STYLES: Record<StatusName, StatusStyle> = {
  loading: { icon: Cloud, color: 'secondary' },
  offlineOnly: { icon: Cloud, color: 'secondary' },
  expired: { icon: CloudAlert, color: 'danger' },
  rejected: { icon: CloudAlert, color: 'danger' },
  failed: { icon: CloudAlert, color: 'danger' },
  offline: { icon: CloudOff, color: 'secondary' },
  unreachable: { icon: CloudOff, color: 'secondary' },
  uploading: { icon: CloudUpload, color: 'secondary' },
  downloading: { icon: CloudDownload, color: 'secondary' },
  uploadingFiles: { icon: CloudUpload, color: 'secondary' },
  uploadFailed: { icon: CloudAlert, color: 'danger' },
  synced: { icon: CloudCheck, color: 'secondary' },
};

export function useSyncStatus(): StatusStyle & { name: StatusName; label: string } {
  const { t } = useTranslation();
  const account = useAccountState();
  const outcome = useObservable(useRuntime().sync.lastOutcome);
  const { data: summary } = useGetSyncSummaryQuery();
  const now = useCurrentMinute();
  const status = summary
    ? describeSyncStatus(account.status, outcome, summary, now)
    : { name: 'loading' as const, label: t('common.loading') };
  return { ...status, ...STATUS_STYLES[status.name] };
}
