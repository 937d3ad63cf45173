import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { TransferIcon } from './TransferIcon';
import type { FileStatus } from './useFileStatus';

const UPLOAD_STATUSES: FileStatus[] = ['uploadQueued', 'uploading', 'uploadFailed'];

interface UploadBadgeProps {
  attachmentId: string;
  status: FileStatus;
  /** Positions the badge over the corner of a thumbnail. */
  isOverlay?: boolean;
}

/** Marks a tile whose file has not reached the server. */
export function UploadBadge({
  attachmentId,
  status,
  isOverlay = false,
}: UploadBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (!UPLOAD_STATUSES.includes(status)) return null;
  const hasFailed = status === 'uploadFailed';
  return (
    <View style={isOverlay && styles.overlay}>
      <TransferIcon
        attachmentId={attachmentId}
        icon={hasFailed ? CircleAlert : CloudUpload}
        color={hasFailed ? 'danger' : 'secondary'}
        size="small"
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xxs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
  },
}));
