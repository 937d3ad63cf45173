import { skipToken } from '@reduxjs/toolkit/query';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import type { PageSummary } from '../pages/pageListRepository';
import { useFindPageSummaryQuery } from '../pages/pagesApi';
import type { RecordingSession } from './RecordingSession';

export function useRecordingSession(): RecordingSession | null {
  return useObservable(useRuntime().recorder.session);
}

/** True during a recording and after a failed save. */
export function useHasPendingRecording(): boolean {
  const session = useRecordingSession();
  const hasUnsavedRecording = useObservable(useRuntime().recorder.hasUnsavedRecording);
  return session !== null || hasUnsavedRecording;
}

/** Returns the page that is being recorded to, if there is one. */
export function useRecordingPage(): PageSummary | null {
  const pageId = useRecordingSession()?.recording.pageId;
  return useFindPageSummaryQuery(pageId ?? skipToken).currentData ?? null;
}
