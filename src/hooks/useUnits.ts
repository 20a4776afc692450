import { useSettings } from '@/stores/settingsStore';
import type { Units } from '@/types/settings.types';

export const useUnits = (): Units => useSettings((settings) => settings.units);
