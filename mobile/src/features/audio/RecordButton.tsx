import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useRuntime } from '../../startup/runtime';
import { useRecordingSession } from './useRecordingSession';

export function RecordButton({ pageId }: { pageId: string }): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const session = useRecordingSession();
  return (
    <IconButton
      icon={Mic}
      label={t('audio.record')}
      disabled={session !== null}
      onPress={() => void recorder.startRecording(pageId)}
    />
  );
}
