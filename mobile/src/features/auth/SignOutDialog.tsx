import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useStackNavigation } from '../../navigation/routes';
import { useRuntime } from '../../startup/runtime';
import { spacing } from '../../theme/tokens';
import { RecordingWipeWarning } from '../audio/RecordingWipeWarning';
import { useRetryUploads } from '../media/useRetryUploads';
import { DraftWipeWarning } from '../sketch/DraftWipeWarning';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { useSyncNow } from '../sync/useSyncNow';
import { describeFailure } from './describeFailure';

interface SignOutDialogProps {
  unsyncedCount: number;
  onClosed: () => void;
}

export function SignOutDialog({ unsyncedCount, onClosed }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const { account, toasts } = useRuntime();
  const { canSync, isSyncing, syncNow } = useSyncNow();
  const navigation = useStackNavigation();
  const retryUploads = useRetryUploads();
  const sheet = useSheet(onClosed);
  const hasUnsyncedChanges = unsyncedCount > 0;

  function syncAllChanges(): void {
    retryUploads(null);
    syncNow();
  }

  function signOut(): void {
    account
      .signOutAndWipe()
      .catch((error: unknown) => toasts.show({ message: describeFailure(error) }));
  }

  const buttons = (
    <>
      {hasUnsyncedChanges && canSync && (
        <Button
          label={t(isSyncing ? 'sync.syncing' : 'auth.signOut.syncFirst')}
          disabled={isSyncing}
          onPress={syncAllChanges}
        />
      )}
      {hasUnsyncedChanges && (
        <Button
          variant="secondary"
          label={t('backup.export.beforeSignOut')}
          onPress={() => sheet.close(() => navigation.navigate('ExportBackup'))}
        />
      )}
      <Button
        variant="danger"
        label={t(hasUnsyncedChanges ? 'auth.signOut.discard' : 'auth.signOut.action')}
        onPress={() => sheet.close(signOut)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => sheet.close()} />
    </>
  );
  return (
    <Sheet isDialog sheet={sheet} title={t('auth.signOut.title')} footer={buttons}>
      <View style={styles.content}>
        <View style={styles.message}>
          <Text color="secondary">
            {hasUnsyncedChanges
              ? t('auth.signOut.unsynced', { count: unsyncedCount })
              : t('auth.signOut.message')}
          </Text>
          <SyncStatusLine />
        </View>
        <RecordingWipeWarning />
        <DraftWipeWarning />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  message: { gap: spacing.md, marginHorizontal: spacing.xs },
});
