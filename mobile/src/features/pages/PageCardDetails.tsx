import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n/i18n';
import { formatDuration } from '../../lib/formatDuration';
import { spacing } from '../../theme/tokens';
import type { PageSummary } from './pageListRepository';

interface Detail {
  icon: LucideIcon;
  text: string;
  /** For screen readers. */
  label: string;
}

function listDetails(page: PageSummary): Detail[] {
  const { attachmentCount: count, checkedItemCount: checked, checklistItemCount: total } = page;
  const details: Detail[] = [];
  if (page.recordingDurationSec !== null) {
    const duration = formatDuration(page.recordingDurationSec);
    details.push({
      icon: Mic,
      text: duration,
      label: i18n.t('attachments.recordingDuration', { duration }),
    });
  }
  if (count > 0) {
    details.push({
      icon: Paperclip,
      text: String(count),
      label: i18n.t('attachments.count', { count }),
    });
  }
  if (total > 0) {
    details.push({
      icon: ListChecks,
      text: `${checked}/${total}`,
      label: i18n.t('pages.checklistProgress', { checked, total }),
    });
  }
  return details;
}

/** The counts under a page's first line: recordings, attachments and checklist items. */
export function PageCardDetails({ page }: { page: PageSummary }): ReactElement | null {
  const details = listDetails(page);
  if (details.length === 0) return null;
  return (
    <View style={styles.details}>
      {details.map(({ icon, text, label }) => (
        <View key={label} style={styles.detail}>
          <Icon icon={icon} size="small" color="secondary" />
          <Text variant="caption" color="secondary" aria-label={label}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
