import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera, again whenever `attempt` changes. Null until the user has answered. */
export function useCameraAccess(attempt: number): boolean | null {
  const [allowed, setAllowed] = useState<boolean | null>(null);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAllowed(granted),
      () => setAllowed(false),
    );
  }, [attempt]);
  useEffect(() => {
    if (allowed !== false) return;
    // The user may come back from Settings having allowed it.
    const returning = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setAllowed(true);
    });
    return () => returning.remove();
  }, [allowed]);
  return allowed;
}
