import { useEffect } from 'react';
import { useObservable } from '../../lib/observable';
import type { EditorBridge } from './EditorBridge';

/** Offers the document the text that a pull brought for its page. */
export function usePulledContent(bridge: EditorBridge): void {
  const content = useObservable(bridge.session.pulledContent);
  const documentStatus = useObservable(bridge.documentStatus);
  const isLoaded = documentStatus === 'editable' || documentStatus === 'readOnly';

  useEffect(() => {
    if (content && isLoaded) bridge.offerContent(content);
  }, [bridge, content, isLoaded]);
}
