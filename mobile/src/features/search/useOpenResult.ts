import { Keyboard } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import type { SearchResult } from './searchRepository';

export function useOpenResult(): (result: SearchResult, searchQuery: string) => void {
  const navigation = useStackNavigation();
  return (result, searchQuery) => {
    Keyboard.dismiss();
    switch (result.entity) {
      case 'page':
        navigation.navigate('Page', { pageId: result.id, searchQuery });
        break;
      case 'task':
        navigation.navigate('Task', { taskId: result.id });
        break;
      case 'attachment':
        navigation.navigate('Attachment', { attachmentId: result.id });
    }
  };
}
