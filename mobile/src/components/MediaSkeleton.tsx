import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radius } from '../theme/tokens';

/** The loading state of a sketch or an attachment, which fills its screen. */
export function MediaSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.block} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.fill },
}));
