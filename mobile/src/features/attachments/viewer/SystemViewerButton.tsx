import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { OutgoingFile } from '../../../device/fileSharing';
import { useServices } from '../../../device/ServicesContext';
import { useRuntime } from '../../../startup/runtime';

interface SystemViewerButtonProps {
  file: OutgoingFile;
  label: string;
}

export function SystemViewerButton({ file, label }: SystemViewerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { toasts } = useRuntime();
  const [isOpening, setIsOpening] = useState(false);

  async function openFile(): Promise<void> {
    setIsOpening(true);
    try {
      const hasViewer = await fileSharing.openInSystemViewer(file);
      if (!hasViewer) toasts.show({ message: t('attachments.systemViewer.noApp') });
    } catch {
      toasts.show({ message: t('attachments.systemViewer.failed') });
    }
    setIsOpening(false);
  }

  return (
    <Button
      icon={ExternalLink}
      label={label}
      disabled={isOpening}
      onPress={() => void openFile()}
    />
  );
}
