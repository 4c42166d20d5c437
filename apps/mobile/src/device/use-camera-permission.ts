import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera, and says whether it may be used. Null until the driver has answered. */
export function useCameraPermission(): boolean | null {
  const [permission, , readAgain] = useCameraPermissions({ request: true });
  const granted = permission?.granted ?? null;

  useEffect(() => {
    if (granted !== false) return;
    const returnFromSettings = AppState.addEventListener('change', () => void readAgain());
    return () => returnFromSettings.remove();
  }, [granted, readAgain]);

  return granted;
}
