import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { i18n } from '../../i18n/i18n';
import { getFileType } from '../attachments/fileType';
import type { DateFormatter } from '../calendar/dateFormatter';
import { getPagePreview } from '../pages/pagePreview';
import { listTabContents } from '../tabs/tabContents';
import type { TrashItem } from './trashRepository';

interface TrashItemDescription {
  icon: LucideIcon;
  name: string;
  detail: string;
}

export function describeTrashItem(
  item: TrashItem,
  { formatDate }: DateFormatter,
): TrashItemDescription {
  switch (item.entity) {
    case 'tab':
      return {
        icon: Folder,
        name: item.tabName,
        detail: [i18n.t('tabs.tab'), ...listTabContents(item)].join(' · '),
      };
    case 'task':
      return {
        icon: CircleCheck,
        name: item.title,
        detail: `${item.tabName} · ${i18n.t('tasks.task')}`,
      };
    case 'attachment':
      return {
        icon: getFileType(item.mime).icon,
        name: item.name,
        detail: `${item.tabName} · ${formatDate(item.date, 'dayMonth')}`,
      };
    case 'page':
      return {
        icon: NotebookText,
        name: getPagePreview(item).title,
        detail: `${item.tabName} · ${formatDate(item.date, 'dayMonth')}`,
      };
  }
}
