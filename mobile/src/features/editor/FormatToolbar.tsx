import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

export function FormatToolbar({ bridge }: { bridge: EditorBridge }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="toolbar" aria-label={t('editor.toolbar')} style={styles.buttons}>
        {FORMAT_COMMANDS.map((command) => (
          <CommandButton key={command} bridge={bridge} command={command} isToggle />
        ))}
        <CommandButton bridge={bridge} command="timeStamp" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  buttons: {
    width: '100%',
    maxWidth: size.textWidth,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
