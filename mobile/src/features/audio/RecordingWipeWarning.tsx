import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { useRecordingSession } from './useRecordingSession';

/** For the confirmation of a sign-out, which erases a recording that is not attached yet. */
export function RecordingWipeWarning(): ReactElement | null {
  const { t } = useTranslation();
  const session = useRecordingSession();
  const hasUnsavedRecording = useObservable(useRuntime().recorder.hasUnsavedRecording);
  if (!session && !hasUnsavedRecording) return null;
  return <Banner icon={Mic} message={t('audio.wipeWarning')} />;
}
