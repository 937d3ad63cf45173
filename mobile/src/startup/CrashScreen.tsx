import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { FatalErrorScreen } from './FatalErrorScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FatalErrorScreen
      title={t('startup.crash.title')}
      message={t('startup.crash.message')}
      onRetry={resetErrorBoundary}
    />
  );
}
