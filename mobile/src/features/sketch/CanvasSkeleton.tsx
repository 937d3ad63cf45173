import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radius } from '../../theme/tokens';

/** The loading state of a sketch. */
export function CanvasSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.canvas} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  canvas: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.fill },
}));
