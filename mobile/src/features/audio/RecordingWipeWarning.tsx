import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useHasPendingRecording } from './useRecordingSession';

/** For the confirmation of a wipe, which erases a recording that is not attached yet. */
export function RecordingWipeWarning(): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasPendingRecording()) return null;
  return <Banner icon={Mic} message={t('audio.wipeWarning')} />;
}
