import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function MissingFileState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('attachments.missing.title')}
      message={t('attachments.missing.message')}
    />
  );
}
