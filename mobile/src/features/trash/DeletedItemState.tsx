import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../navigation/routes';

/** Shown when a screen's subject is in Trash or erased. */
export function DeletedItemState({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState icon={Trash} title={title} message={t('trash.restoreHint')}>
      <Button label={t('trash.open')} onPress={() => navigation.navigate('Trash')} />
    </EmptyState>
  );
}
