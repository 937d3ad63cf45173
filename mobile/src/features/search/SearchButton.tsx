import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/routes';

/** Opens Search, filtered to the Tab. */
export function SearchButton({ tabId }: { tabId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('search.label')}
      onPress={() => navigation.navigate('Search', { tabId })}
    />
  );
}
