import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { MAX_ATTACHMENT_MEGABYTES } from '../../../db/limits';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { MAX_RECORDING_HOURS, MIN_FREE_MEGABYTES } from '../recordingLimits';

const LIMITS = {
  hours: MAX_RECORDING_HOURS,
  maxMegabytes: MAX_ATTACHMENT_MEGABYTES,
  freeMegabytes: MIN_FREE_MEGABYTES,
};

/** Banners, unlike dialogs, leave the focus in the text. Unlike toasts, they wait to be read. */
export function useRecorderBanners(): ReactElement[] {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const notice = useObservable(recorder.notice);
  const hasUnsavedRecording = useObservable(recorder.hasUnsavedRecording);
  const banners: ReactElement[] = [];
  if (hasUnsavedRecording) {
    banners.push(
      <Banner
        key="saveFailed"
        message={t('audio.saveFailed')}
        action={{ label: t('common.retry'), onPress: () => void recorder.recoverRecordings() }}
      />,
    );
  }
  if (notice !== null && notice !== 'permissionDenied') {
    banners.push(
      <Banner
        key={notice}
        message={t(`audio.notice.${notice}`, LIMITS)}
        action={{ label: t('common.ok'), onPress: () => recorder.dismissNotice(notice) }}
      />,
    );
  }
  return banners;
}
