import { useTranslation } from 'react-i18next';
import { useCalendar } from '../calendar/CalendarContext';
import { toLocalDate } from '../calendar/localDate';
import { useSettings } from '../settings/SettingsContext';

/** For example "3 days ago". */
export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatDistance } = useCalendar();
  const { lastBackupAt } = useSettings();
  return lastBackupAt === null
    ? t('backup.never')
    : formatDistance(toLocalDate(new Date(lastBackupAt)));
}
