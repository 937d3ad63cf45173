import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../lib/observable';
import { useFindPagePositionQuery } from '../pages/pagesApi';
import type { EditorBridge } from './EditorBridge';

/** Keeps the document's first line current: "Page 1 of 2 · Saved", and the links to the adjacent pages. */
export function useEditorCaption(bridge: EditorBridge, onOpenPage: (pageId: string) => void): void {
  const { t } = useTranslation();
  const isRunning = useObservable(bridge.documentStatus) !== 'starting';
  const saveStatus = t(`editor.saveStatus.${useObservable(bridge.session.saveStatus)}`);
  const { data: position } = useFindPagePositionQuery(bridge.session.pageId);

  useEffect(() => {
    if (!isRunning) return;
    bridge.sendRequest({
      type: 'setCaption',
      caption: position ? t('editor.caption', { ...position, saveStatus }) : saveStatus,
      previousPageId: position?.previousPageId ?? null,
      nextPageId: position?.nextPageId ?? null,
    });
  }, [bridge, isRunning, position, saveStatus, t]);

  useEffect(() => bridge.pageRequests.subscribe(onOpenPage), [bridge, onOpenPage]);
}
