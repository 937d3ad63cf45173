import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { APPEARANCES } from '../../device/systemUi';
import { useUpdateSettingsMutation } from './settingsApi';
import { useSettings } from './SettingsContext';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.appearance.title');
  const actions = APPEARANCES.map((appearance) => ({
    label: t(`settings.appearance.${appearance}`),
    icon: APPEARANCE_ICONS[appearance],
    isSelected: appearance === settings.appearance,
    onPress: () => updateSettings({ appearance }),
  }));
  return (
    <>
      <ListRow
        icon={SunMoon}
        label={title}
        value={t(`settings.appearance.${settings.appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title={title} actions={actions} onClosed={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
