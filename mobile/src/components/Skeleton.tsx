import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Card } from './Card';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

/** The loading state of a list of cards, or of running text. */
export function Skeleton({ variant = 'cards' }: { variant?: 'cards' | 'text' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const Block = variant === 'cards' ? Card : View;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Block key={width} style={styles.block}>
          <View style={[styles.line, { width }]} />
          <View style={styles.line} />
        </Block>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.md },
  block: { gap: spacing.md, padding: spacing.xl },
  line: { height: spacing.md, borderRadius: radius.round, backgroundColor: colors.fill },
}));
