import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { useObservable } from '../../../lib/observable';
import { APP_ACCENT } from '../../../theme/palette';
import { getTheme, ThemeContext } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import type { SketchModel } from '../SketchModel';

/** Covers an empty canvas until a stroke begins. The paper is white, so it uses the light theme. */
export function BlankHint({ model }: { model: SketchModel }): ReactElement | null {
  const { t } = useTranslation();
  const currentStroke = useObservable(model.currentStroke);
  if (currentStroke) return null;
  return (
    <ThemeContext value={getTheme('light', APP_ACCENT)}>
      <View style={styles.hint}>
        <IconBadge icon={Signature} color="secondary" />
        <Text color="secondary" style={styles.text}>
          {t('sketch.blankHint')}
        </Text>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
