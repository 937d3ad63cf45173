import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../navigation/routes';
import { useListTrashItemsQuery } from './trashApi';

export function TrashSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: items } = useListTrashItemsQuery();
  return (
    <ListRow
      icon={Trash}
      label={t('trash.title')}
      value={items && t('trash.itemCount', { count: items.length })}
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
