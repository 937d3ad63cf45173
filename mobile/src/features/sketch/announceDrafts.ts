import type { Toasts } from '../../components/toasts';
import type { Queryable } from '../../db/database';
import { i18n } from '../../i18n/i18n';
import type { ScreenRequests } from '../../navigation/screenRequests';
import { listDraftTargets } from './draftsRepository';

/** At launch, offers a sketch that was open when the app was killed. */
export async function announceDrafts(
  source: Queryable,
  toasts: Toasts,
  screenRequests: ScreenRequests,
): Promise<void> {
  // If the query fails, the page itself still offers its draft.
  const [target] = await listDraftTargets(source).catch(() => []);
  if (!target) return;
  const openDraft = (): void => {
    screenRequests.enqueue(() => ({ screen: 'Sketch', params: target }));
  };
  toasts.show({
    message: i18n.t('sketch.draft.recovered'),
    action: { label: i18n.t('sketch.draft.continue'), onPress: openDraft },
  });
}
