import { useEffect, useState } from 'react';

import { useIsForeground } from '../../../services/data';
import {
  type CameraPermission,
  useDeviceServices,
} from '../../../services/device';

export interface CameraAccess {
  isDenied: boolean;
  /** Prompts if needed, and resolves to whether the camera may be used. */
  requestAccess(): Promise<boolean>;
}

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function useCameraPermission(): CameraAccess {
  const { camera } = useDeviceServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] =
    useState<CameraPermission>('undetermined');

  useEffect(() => {
    if (isForeground) {
      camera.getPermission().then(setPermission);
    }
  }, [camera, isForeground]);

  return {
    isDenied: permission === 'denied',
    async requestAccess() {
      const newPermission = await camera.requestPermission();
      setPermission(newPermission);
      return newPermission === 'granted';
    },
  };
}
