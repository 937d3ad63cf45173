import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { size, spacing } from '../../../theme/tokens';
import type { ImportJob } from '../fileImporter';

function ImportProgress({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const finishedCount = useObservable(job.finishedCount);
  const hasQueuedFiles = finishedCount + 1 < job.fileCount;
  const label = t('attachments.import.progress', {
    number: Math.min(finishedCount + 1, job.fileCount),
    count: job.fileCount,
  });
  return (
    <View style={styles.job}>
      <View style={styles.progress}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <ProgressBar label={label} fraction={finishedCount / job.fileCount} />
      </View>
      {hasQueuedFiles && <Button variant="link" label={t('common.cancel')} onPress={job.cancel} />}
    </View>
  );
}

/** Shows the page's imports in progress. */
export function ImportStatus({ pageId }: { pageId: string }): ReactElement {
  const { fileImporter } = useRuntime();
  const jobs = useObservable(fileImporter.activeJobs).filter((job) => job.pageId === pageId);
  return (
    <>
      {jobs.map((job) => (
        <ImportProgress key={job.id} job={job} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  job: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
  },
  progress: { flex: 1, gap: spacing.xs },
});
