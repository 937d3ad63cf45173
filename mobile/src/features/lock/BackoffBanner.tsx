import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatDuration } from '../../lib/formatDuration';

export function BackoffBanner({ seconds }: { seconds: number }): ReactElement {
  const { t } = useTranslation();
  const message = t('lock.backoff', { duration: formatDuration(seconds) });
  const [initialMessage] = useState(message);
  return <Banner icon={Timer} message={message} announcement={initialMessage} />;
}
