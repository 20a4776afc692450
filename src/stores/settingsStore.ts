import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { newId } from '@/services/ids/newId';
import type { Settings } from '@/types/settings.types';

const firstSettings = (): Settings => ({
  units: { mils: false, metric: false },
  reminders: false,
  paper: null,
  printScale: 1,
  printScaleConfirmedIn: null,
  lastSetup: {
    firearmId: null,
    ammoId: null,
    distanceYd: 100,
    distanceUnit: 'yd',
    bulletDiameterIn: 0.308,
    shotsFired: 5,
    bulls: [],
  },
  installationId: newId(),
});

export const useSettings = create<Settings>()(
  persist(firstSettings, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const changeSettings = (changes: Partial<Settings>): void => void useSettings.setState(changes);

export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
  // A first launch has to write its installation id down.
  changeSettings({});
}
