import { createRequiredContext } from '../../lib/createRequiredContext';
import type { Settings } from './settingsRepository';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');
