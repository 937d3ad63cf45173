import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useStackNavigation } from './routes';

export function BackButton({ isOutlined = false }: { isOutlined?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      isOutlined={isOutlined}
      onPress={() => navigation.goBack()}
    />
  );
}
