import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useStackNavigation } from '../../navigation/routes';
import { useRuntime } from '../../startup/runtime';
import type { Attachment } from '../attachments/attachmentsRepository';
import { formatFileSize } from '../attachments/formatFileSize';
import type { DownloadFailure } from './downloader';
import { useDownload } from './useDownload';
import { useTransferFraction } from './useTransferFraction';

const PROGRESS_BAR_WIDTH = 220;

const FAILURE_ICONS: Record<DownloadFailure, LucideIcon> = {
  badResponse: CloudAlert,
  cancelled: CloudDownload,
  diskFull: HardDrive,
  offline: CloudOff,
  signedOut: CloudDownload,
  unavailable: CloudAlert,
  unreachable: CloudOff,
};

/** Downloads the attachment's file, and shows the progress or the failure. */
export function DownloadState({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { media } = useRuntime();
  const navigation = useStackNavigation();
  const { failure, retryDownload } = useDownload(attachment.id);
  const fraction = useTransferFraction(attachment.id);
  const size = formatFileSize(attachment.sizeBytes);

  function renderAction(): ReactElement {
    switch (failure) {
      case 'cancelled':
        return <Button label={t('media.download.start')} onPress={retryDownload} />;
      case 'signedOut':
        return (
          <Button
            label={t('media.download.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        );
      default:
        return <Button icon={RotateCw} label={t('common.retry')} onPress={retryDownload} />;
    }
  }

  // A background download can start after a failure.
  if (failure !== null && fraction === undefined) {
    return (
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        title={t(`media.download.failure.${failure}.title`)}
        message={t(`media.download.failure.${failure}.message`, { size })}
      >
        {renderAction()}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudDownload}
      title={t('media.download.title')}
      message={t('media.download.progress', { percent: Math.round((fraction ?? 0) * 100), size })}
    >
      <View style={styles.progress}>
        <ProgressBar label={t('media.download.title')} fraction={fraction ?? 0} />
      </View>
      <Button
        variant="link"
        label={t('common.cancel')}
        onPress={() => media.cancelDownload(attachment.id)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: PROGRESS_BAR_WIDTH } });
