import {useSettingsStore} from 'stores/settingsStore';
import type {Units} from 'types/generated/api';

export function useUnits(): Units {
  return useSettingsStore(settings => settings.units);
}
