import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import type { EditorBridge } from './EditorBridge';
import { useHasDocumentStatus } from './useHasDocumentStatus';

/** If a search result opened the page, highlights the matches and scrolls to the first. */
export function useSearchMatches(bridge: EditorBridge): void {
  const route = useRoute<ScreenProps<'Day'>['route'] | ScreenProps<'Page'>['route']>();
  const query = route.name === 'Page' ? route.params.searchQuery : undefined;
  const isEditable = useHasDocumentStatus(bridge, 'editable');

  useEffect(() => {
    if (isEditable && query) bridge.sendRequest({ type: 'showSearchMatches', query });
  }, [bridge, isEditable, query]);
}
