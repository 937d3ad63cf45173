import { useSyncExternalStore } from 'react';
import type { DocumentStatus, EditorBridge } from './EditorBridge';

/** Renders the caller only when the result changes, and not at each step of opening a page. */
export function useHasDocumentStatus(
  { documentStatus }: EditorBridge,
  expectedStatus: DocumentStatus,
): boolean {
  return useSyncExternalStore(
    documentStatus.subscribe,
    () => documentStatus.get() === expectedStatus,
  );
}
