import { DrawerActions } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useStackNavigation } from './routes';

export function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      isOutlined
      icon={Menu}
      label={t('common.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
