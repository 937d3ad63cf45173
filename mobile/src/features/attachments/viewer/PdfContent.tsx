import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import type { OutgoingFile } from '../../../device/fileSharing';
import type { PdfFailure, PdfPosition } from '../../../device/pdfView';
import { useServices } from '../../../device/ServicesContext';
import { createStylesHook } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { PdfPasswordForm } from './PdfPasswordForm';
import { StateScrollView } from './StateScrollView';
import { SystemViewerButton } from './SystemViewerButton';

export function PdfContent({ file }: { file: OutgoingFile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices();
  const [position, setPosition] = useState<PdfPosition | null>(null);
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  const [password, setPassword] = useState('');

  function retryWithPassword(nextPassword: string): void {
    setPassword(nextPassword);
    setFailure(null);
  }

  if (failure === 'passwordRequired') {
    return <PdfPasswordForm wasRejected={password !== ''} onSubmit={retryWithPassword} />;
  }
  if (failure === 'damaged') {
    return (
      <StateScrollView>
        <EmptyState
          icon={TriangleAlert}
          title={t('attachments.pdf.damaged.title')}
          message={t('attachments.pdf.damaged.message')}
        >
          <SystemViewerButton file={file} label={t('attachments.pdf.damaged.action')} />
        </EmptyState>
      </StateScrollView>
    );
  }
  return (
    <View style={styles.document}>
      <PdfView
        uri={file.uri}
        password={password}
        onPositionChange={setPosition}
        onFailure={setFailure}
      />
      {position && (
        <View style={styles.pageIndicator}>
          <Text variant="captionStrong">{t('attachments.pdf.position', { ...position })}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  document: { flex: 1, backgroundColor: colors.fill },
  pageIndicator: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
}));
