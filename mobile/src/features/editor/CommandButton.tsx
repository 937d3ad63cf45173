import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useObservable } from '../../lib/observable';
import { createStylesHook } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { COMMAND_ICONS } from './commandIcons';
import type { EditorCommand } from './commands';
import type { EditorBridge } from './EditorBridge';

interface CommandButtonProps {
  bridge: EditorBridge;
  command: EditorCommand;
  isToggle?: boolean;
}

export function CommandButton({
  bridge,
  command,
  isToggle = false,
}: CommandButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeCommands, canUndo, canRedo } = useObservable(bridge.commandState);
  const isActive = activeCommands.includes(command);
  return (
    <IconButton
      // A focusable button would take focus from the text and close the keyboard.
      focusable={false}
      role={isToggle ? 'switch' : 'button'}
      aria-checked={isToggle ? isActive : undefined}
      disabled={(command === 'undo' && !canUndo) || (command === 'redo' && !canRedo)}
      icon={COMMAND_ICONS[command]}
      iconSize="medium"
      label={t(`editor.commands.${command}`)}
      color={isActive ? 'accent' : 'text'}
      onPress={() => bridge.runCommand(command)}
      style={[isToggle && styles.toggle, isActive && styles.active]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toggle: { borderRadius: radius.thumbnail },
  active: { backgroundColor: colors.tint },
}));
