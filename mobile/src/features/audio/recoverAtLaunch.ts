import type { Toasts } from '../../components/toasts';
import { i18n } from '../../i18n/i18n';
import type { ScreenRequests } from '../../navigation/screenRequests';
import { openRecordingPage } from './openRecordingPage';
import type { Recorder } from './Recorder';

/** Attaches what was recorded before a kill, and offers to open its page. */
export async function recoverAtLaunch(
  recorder: Recorder,
  toasts: Toasts,
  screenRequests: ScreenRequests,
): Promise<void> {
  const pageIds = await recorder.recoverRecordings();
  const pageId = pageIds.at(-1);
  if (pageId === undefined) return;
  toasts.show({
    message: i18n.t('audio.recovered', { count: pageIds.length }),
    action: {
      label: i18n.t('audio.openPage'),
      onPress: () => openRecordingPage(screenRequests, pageId),
    },
  });
}
