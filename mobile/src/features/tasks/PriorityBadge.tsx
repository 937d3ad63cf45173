import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { getTabColour } from '../../theme/palette';
import { TabAccent } from '../../theme/TabAccent';
import type { Priority } from './taskFields';

const ACCENT_BY_PRIORITY = { high: 'rose', medium: 'amber', low: 'slate' } as const;

export function PriorityBadge({ priority }: { priority: Priority }): ReactElement | null {
  const { t } = useTranslation();
  if (priority === 'none') return null;
  return (
    <TabAccent colour={getTabColour(ACCENT_BY_PRIORITY[priority])}>
      <Badge
        icon={Flag}
        label={t(`tasks.priorities.${priority}`)}
        aria-label={t(`tasks.sections.${priority}`)}
      />
    </TabAccent>
  );
}
