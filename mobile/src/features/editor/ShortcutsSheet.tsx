import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { createStylesHook } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { COMMAND_ICONS } from './commandIcons';
import { COMMAND_SHORTCUTS, EDITOR_COMMANDS } from './commands';

const MODIFIER_LABELS: Record<string, string> =
  Platform.OS === 'ios'
    ? { Mod: '⌘', Alt: '⌥', Shift: '⇧' }
    : { Mod: 'Ctrl', Alt: 'Alt', Shift: 'Shift' };

export function ShortcutsSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet(onClosed);
  return (
    <Sheet sheet={sheet} title={t('editor.shortcuts.title')}>
      {EDITOR_COMMANDS.map((command) => (
        // The rows take focus, so that a hardware keyboard can scroll the sheet.
        <View key={command} accessible tabIndex={0} style={styles.row}>
          <View style={styles.command}>
            <Icon icon={COMMAND_ICONS[command]} color="secondary" />
            <Text variant="row" style={styles.name}>
              {t(`editor.commands.${command}`)}
            </Text>
          </View>
          <View style={styles.keys}>
            {COMMAND_SHORTCUTS[command].split('-').map((key) => (
              <View key={key} style={styles.key}>
                <Text variant="caption">{MODIFIER_LABELS[key] ?? key.toUpperCase()}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
      <Text variant="caption" color="secondary" style={styles.hint}>
        {t('editor.shortcuts.hint')}
      </Text>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  command: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
  keys: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xs },
  key: {
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
  hint: { marginTop: spacing.md, marginHorizontal: spacing.xs },
}));
