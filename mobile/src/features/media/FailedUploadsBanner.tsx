import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useListFailedUploadsQuery } from './mediaApi';
import { useRetryUploads } from './useRetryUploads';

interface FailedUploadsBannerProps {
  /** Null includes every page. */
  pageId: string | null;
  style: ViewStyle;
}

export function FailedUploadsBanner({
  pageId,
  style,
}: FailedUploadsBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: uploads = [] } = useListFailedUploadsQuery(pageId);
  const retryUploads = useRetryUploads();
  const [firstUpload] = uploads;
  if (!firstUpload) return null;
  const summary = t('media.upload.failed', {
    name: firstUpload.name,
    count: uploads.length,
    otherCount: uploads.length - 1,
  });
  return (
    <View style={style}>
      <Banner
        message={`${summary} ${t(`media.upload.reason.${firstUpload.uploadFailure}`)}`}
        action={{ label: t('common.retry'), onPress: () => retryUploads(pageId) }}
      />
    </View>
  );
}
