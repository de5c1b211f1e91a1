import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useInFront } from './use-in-front';

/** `blocked` can only be undone in the settings. */
export type CameraAccess = 'asking' | 'granted' | 'denied' | 'blocked' | 'unavailable';

async function accessFrom(read: typeof Camera.getCameraPermissionsAsync): Promise<CameraAccess> {
  try {
    const { granted, canAskAgain, status } = await read();
    if (granted) return 'granted';
    // Browsers remember a refusal, though expo-camera says that it can ask again.
    return canAskAgain && !(Platform.OS === 'web' && status === 'denied') ? 'denied' : 'blocked';
  } catch {
    return 'unavailable';
  }
}

/** Asks once, and looks again whenever the member comes back, perhaps from the settings. */
export function useCameraAccess(): { access: CameraAccess; ask: () => void } {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const shouldLookAgain = useInFront() && access !== 'asking' && access !== 'granted';
  useEffect(() => {
    if (access === 'asking') void accessFrom(Camera.requestCameraPermissionsAsync).then(setAccess);
  }, [access]);
  useEffect(() => {
    if (!shouldLookAgain) return;
    void accessFrom(Camera.getCameraPermissionsAsync).then((now) => now === 'granted' && setAccess(now));
  }, [shouldLookAgain]);
  return { access, ask: () => setAccess('asking') };
}
