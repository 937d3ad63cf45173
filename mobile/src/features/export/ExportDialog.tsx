import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useContentVisibility } from '../../components/contentVisibility';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useHasElapsed } from '../../lib/useHasElapsed';
import { useRuntime } from '../../startup/runtime';
import { spacing } from '../../theme/tokens';
import type { ExportedPage } from './exportedPage';
import { OmissionList } from './OmissionList';
import type { ExportTarget } from './prepareExport';
import { useExportPreparation } from './useExportPreparation';

/** An export that is ready sooner shows no dialog. */
const DIALOG_DELAY_MS = 300;

interface ExportDialogProps {
  target: ExportTarget;
  page: ExportedPage;
  onClosed: () => void;
}

interface DialogContent {
  title: string;
  body: ReactElement;
  action?: { label: string; onPress: () => void };
}

/** Shows the progress, failure or omissions of an export, then opens its system dialog. */
export function ExportDialog({ target, page, onClosed }: ExportDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const sheet = useSheet(onClosed);
  const visibility = useContentVisibility();
  const { preparation, retryPreparation } = useExportPreparation(target, page);
  const isShown = useHasElapsed(DIALOG_DELAY_MS);
  const isComplete = preparation.status === 'finished' && preparation.omissions.length === 0;

  function openSystemDialog(): void {
    if (preparation.status !== 'finished') return;
    const message = t(target === 'print' ? 'export.printFailed' : 'export.shareFailed');
    preparation.openSystemDialog().catch(() => toasts.show({ message }));
  }

  const finishExport = useEffectEvent(() => {
    if (isShown) {
      sheet.close(openSystemDialog);
    } else {
      onClosed();
      openSystemDialog();
    }
  });

  useEffect(() => {
    // A system dialog would show the page above the Lock screen.
    if (isComplete && visibility === 'visible') finishExport();
  }, [isComplete, visibility]);

  function buildContent(): DialogContent {
    if (preparation.status === 'failed') {
      return {
        title: t('export.failed.title'),
        body: <Text color="secondary">{t('export.failed.message')}</Text>,
        action: { label: t('common.retry'), onPress: retryPreparation },
      };
    }
    if (preparation.status === 'finished' && !isComplete) {
      const count = preparation.omissions.length;
      return {
        title: t('export.omitted.title', { count }),
        body: <OmissionList omissions={preparation.omissions} />,
        action: {
          label: t('export.omitted.continue', { count }),
          onPress: () => sheet.close(openSystemDialog),
        },
      };
    }
    const fraction = preparation.status === 'running' ? preparation.fraction : 1;
    return {
      title: t('export.preparing.title'),
      body: (
        <>
          <Text color="secondary">{t('export.preparing.message')}</Text>
          <ProgressBar label={t('export.preparing.title')} fraction={fraction} />
        </>
      ),
    };
  }

  if (!isShown) return null;
  const { title, body, action } = buildContent();
  const buttons = (
    <>
      {action && <Button {...action} />}
      <Button variant="secondary" label={t('common.cancel')} onPress={() => sheet.close()} />
    </>
  );
  return (
    <Sheet isDialog sheet={sheet} title={title} footer={buttons}>
      <View style={styles.body}>{body}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.md, margin: spacing.xs } });
