import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import { CommandButton } from './CommandButton';
import type { EditorCommand } from './commands';
import type { EditorBridge } from './EditorBridge';

const FORMAT_COMMANDS: EditorCommand[] = [
  'bold',
  'italic',
  'underline',
  'highlight',
  'heading',
  'bulletList',
  'checklist',
];

/** Returns null if all formats fit, or else a gap that halves an icon to show that they scroll. */
function computeOverflowGap(barWidth: number): number | null {
  const formatsWidth = barWidth - 2 * spacing.xs - size.touchTarget;
  if (formatsWidth >= FORMAT_COMMANDS.length * size.touchTarget) return null;
  const wholeButtonsWidth = formatsWidth - size.touchTarget / 2;
  const wholeButtonCount = Math.floor(wholeButtonsWidth / size.touchTarget);
  return wholeButtonCount > 0 ? wholeButtonsWidth / wholeButtonCount - size.touchTarget : 0;
}

/** Where the buttons do not fit at their full size, the formats scroll and the time stamp stays. */
export function FormatToolbar({ bridge }: { bridge: EditorBridge }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [overflowGap, setOverflowGap] = useState<number | null>(null);
  return (
    <View
      onLayout={({ nativeEvent }) => setOverflowGap(computeOverflowGap(nativeEvent.layout.width))}
      style={styles.bar}
    >
      <View role="toolbar" aria-label={t('editor.toolbar')} style={styles.buttons}>
        <ScrollView
          horizontal
          scrollEnabled={overflowGap !== null}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.formatScroller}
          contentContainerStyle={[styles.formats, { gap: overflowGap ?? 0 }]}
        >
          {FORMAT_COMMANDS.map((command) => (
            <CommandButton key={command} bridge={bridge} command={command} isToggle />
          ))}
        </ScrollView>
        {overflowGap !== null && <View style={styles.divider} />}
        <View style={styles.timeStamp}>
          <CommandButton bridge={bridge} command="timeStamp" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { alignItems: 'center', padding: spacing.xs, borderTopWidth: 1, borderColor: colors.border },
  buttons: { width: '100%', maxWidth: size.textWidth, flexDirection: 'row' },
  formatScroller: { flexGrow: FORMAT_COMMANDS.length, flexBasis: 0 },
  formats: { flexGrow: 1, justifyContent: 'space-around' },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
  timeStamp: { flex: 1, minWidth: size.touchTarget, alignItems: 'center' },
}));
