import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { BackupLayout } from './BackupLayout';

interface ProgressStepProps {
  icon: LucideIcon;
  title: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressStep({ icon, title, percent, onCancel }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BackupLayout
      icon={icon}
      title={title}
      message={t('backup.progress.message')}
      actions={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Card style={styles.card}>
        <ProgressBar label={title} fraction={percent / 100} />
        <Text aria-hidden variant="caption" color="secondary" style={styles.percent}>
          {t('backup.progress.percent', { percent })}
        </Text>
      </Card>
    </BackupLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
