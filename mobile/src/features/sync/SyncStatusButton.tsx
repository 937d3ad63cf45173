import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useOpenAccount } from '../auth/useOpenAccount';
import { useSyncStatus } from './useSyncStatus';

export function SyncStatusButton(): ReactElement {
  const { t } = useTranslation();
  const { icon, color, label } = useSyncStatus();
  const openAccount = useOpenAccount();
  return (
    <IconButton
      isOutlined
      icon={icon}
      color={color}
      label={t('sync.statusLabel', { status: label })}
      onPress={openAccount}
    />
  );
}
