import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSheet } from './useSheet';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  onConfirm: () => unknown;
  onClosed: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onClosed,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const buttons = (
    <>
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        onPress={() => sheet.close(onConfirm)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => sheet.close()} />
    </>
  );
  return (
    <Sheet isDialog sheet={sheet} title={title} footer={buttons}>
      <View style={styles.content}>
        <Text color="secondary" style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  message: { marginHorizontal: spacing.xs },
});
