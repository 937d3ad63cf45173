import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheet } from '../../../components/useSheet';
import { spacing } from '../../../theme/tokens';

interface FailureListSheetProps {
  messages: string[];
  onClosed: () => void;
}

export function FailureListSheet({ messages, onClosed }: FailureListSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <Sheet
      sheet={sheet}
      title={t('attachments.import.failuresTitle')}
      footer={<Button label={t('common.ok')} onPress={() => sheet.close()} />}
    >
      {/* Focusable, so that a hardware keyboard can scroll the list. */}
      <View tabIndex={0} style={styles.list}>
        {messages.map((message, index) => (
          <Text key={index} color="secondary">
            {message}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, marginHorizontal: spacing.xs } });
