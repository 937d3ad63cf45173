import type { ScreenRequests } from '../../navigation/screenRequests';

/** Goes back to the page if it is already in the stack. */
export function openRecordingPage(screenRequests: ScreenRequests, pageId: string): void {
  screenRequests.enqueue(() => ({ screen: 'Page', params: { pageId }, pop: true }));
}
