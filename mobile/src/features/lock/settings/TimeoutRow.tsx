import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { ListRow } from '../../../components/ListRow';
import { LOCK_TIMEOUTS_SEC, type LockOptions } from '../lockRecord';
import { useUpdateLockOptions } from './useUpdateLockOptions';

export function TimeoutRow({ timeoutSec }: Pick<LockOptions, 'timeoutSec'>): ReactElement {
  const { t } = useTranslation();
  const updateOptions = useUpdateLockOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = LOCK_TIMEOUTS_SEC.map((optionSec) => ({
    label: t(`lock.timeout.${optionSec}`),
    isSelected: optionSec === timeoutSec,
    onPress: () => updateOptions({ timeoutSec: optionSec }),
  }));
  return (
    <>
      <ListRow
        icon={Timer}
        label={t('lock.timeout.label')}
        value={t(`lock.timeout.${timeoutSec}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('lock.timeout.title')}
          actions={actions}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
