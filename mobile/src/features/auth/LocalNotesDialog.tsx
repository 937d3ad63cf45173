import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../theme/tokens';
import { useHasPendingRecording } from '../audio/useRecordingSession';
import { useGetSyncSummaryQuery } from '../sync/syncApi';
import type { LocalNotesChoice } from './account';
import type { LocalNotesQuestion } from './localNotes';

interface LocalNotesDialogProps {
  email: string;
  question: LocalNotesQuestion;
  onChoose: (choice: LocalNotesChoice) => void;
  onCancel: () => void;
}

export function LocalNotesDialog({
  email,
  question: { previousEmail, missingFileNames },
  onChoose,
  onCancel,
}: LocalNotesDialogProps): ReactElement {
  const { t } = useTranslation();
  const unsyncedCount = useGetSyncSummaryQuery().data?.unsyncedCount ?? 0;
  const hasPendingRecording = useHasPendingRecording();
  const [choice, setChoice] = useState<LocalNotesChoice | null>(null);
  const sheet = useSheet(() => (choice ? onChoose(choice) : onCancel()));

  function closeWithChoice(nextChoice: LocalNotesChoice): void {
    if (sheet.phase === 'open') setChoice(nextChoice);
    sheet.close();
  }

  const buttons = (
    <>
      <Button label={t('auth.localNotes.upload')} onPress={() => closeWithChoice('upload')} />
      <Button
        variant="danger"
        label={t('auth.localNotes.erase')}
        onPress={() => closeWithChoice('erase')}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => sheet.close()} />
    </>
  );
  return (
    <Sheet isDialog sheet={sheet} title={t('auth.localNotes.title')} footer={buttons}>
      <View style={styles.paragraphs}>
        <Text color="secondary">
          {previousEmail === null
            ? t('auth.localNotes.restore', { email })
            : t('auth.localNotes.otherAccount', { email, previousEmail })}
        </Text>
        {unsyncedCount > 0 && (
          <Text color="danger">{t('auth.localNotes.unsynced', { count: unsyncedCount })}</Text>
        )}
        {hasPendingRecording && <Text color="secondary">{t('audio.keptAfterErase')}</Text>}
        {missingFileNames.length > 0 && (
          <Text color="secondary">
            {t('auth.localNotes.missingFiles', {
              count: missingFileNames.length,
              names: missingFileNames.join(', '),
            })}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.sm, marginHorizontal: spacing.xs } });
