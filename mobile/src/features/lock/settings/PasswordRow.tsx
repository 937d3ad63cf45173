import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { ListRow } from '../../../components/ListRow';
import { usePasswordFlow } from './usePasswordFlow';

export function PasswordRow({ hasPassword }: { hasPassword: boolean }): ReactElement {
  const { t } = useTranslation();
  const { startFlow, flowSheet } = usePasswordFlow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [
    { label: t('lock.change.action'), icon: KeyRound, onPress: () => startFlow('change') },
    {
      label: t('lock.remove.action'),
      icon: LockOpen,
      isDestructive: true,
      onPress: () => startFlow('remove'),
    },
  ];
  return (
    <>
      <ListRow
        icon={Lock}
        label={t('lock.password')}
        value={t(hasPassword ? 'lock.on' : 'lock.off')}
        onPress={() => (hasPassword ? setIsMenuOpen(true) : startFlow('create'))}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('lock.password')}
          actions={actions}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
      {flowSheet}
    </>
  );
}
