import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme/tokens';
import { Logo } from './Logo';
import { Text } from './Text';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Logo size={36} />
      <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.name}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { paddingTop: spacing.xs },
});
