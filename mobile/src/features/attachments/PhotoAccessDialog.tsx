import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useServices } from '../../device/ServicesContext';
import { spacing } from '../../theme/tokens';

export type PhotoSource = 'camera' | 'library';

interface PhotoAccessDialogProps {
  deniedSource: PhotoSource;
  onUseSource: (source: PhotoSource) => unknown;
  onClosed: () => void;
}

/** Explains a refused permission, and offers the other source of photos. */
export function PhotoAccessDialog({
  deniedSource,
  onUseSource,
  onClosed,
}: PhotoAccessDialogProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const sheet = useSheet(onClosed);
  const otherSource = deniedSource === 'camera' ? 'library' : 'camera';
  const buttons = (
    <>
      <Button
        label={t(`attachments.add.${otherSource}`)}
        onPress={() => sheet.close(() => onUseSource(otherSource))}
      />
      <Button
        variant="secondary"
        label={t('common.openSettings')}
        onPress={() => sheet.close(systemSettings.openAppSettings)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => sheet.close()} />
    </>
  );
  return (
    <Sheet
      isDialog
      sheet={sheet}
      title={t(`attachments.denied.${deniedSource}.title`)}
      footer={buttons}
    >
      <Text color="secondary" style={styles.message}>
        {t(`attachments.denied.${deniedSource}.message`)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginHorizontal: spacing.xs } });
