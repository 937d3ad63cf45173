import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      iconSize="medium"
      color="secondary"
      label={t(isRevealed ? 'lock.hideCharacters' : 'lock.showCharacters')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      trailing={revealButton}
      {...props}
    />
  );
}
