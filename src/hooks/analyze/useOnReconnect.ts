import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isOnline, useNetwork } from '@/stores/networkStore';

/** Calls back when the device comes online while this screen shows. */
export function useOnReconnect(reconnected: () => void): void {
  const focused = useIsFocused();
  const announce = useEffectEvent(reconnected);
  useEffect(() => {
    if (!focused) return;
    return useNetwork.subscribe((now, before) => {
      if (isOnline(now) && !isOnline(before)) announce();
    });
  }, [focused]);
}
