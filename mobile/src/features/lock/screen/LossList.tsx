import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import type { Loss } from '../lockRepository';

const LOSS_ICONS: Record<Loss['kind'], LucideIcon> = {
  tabs: Folder,
  pages: FileText,
  tasks: CircleCheck,
  attachments: Paperclip,
  sketchDrafts: PenLine,
  unsyncedChanges: CloudOff,
};

export function LossList({ losses }: { losses: Loss[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section" color="danger">
        {t('lock.losses.title')}
      </Text>
      {losses.map(({ kind, count }) => (
        <View key={kind} style={styles.row}>
          <Icon icon={LOSS_ICONS[kind]} color="secondary" />
          <Text variant="row" style={styles.label}>
            {t(`lock.losses.${kind}`, { count })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
