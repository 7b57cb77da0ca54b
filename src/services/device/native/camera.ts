import { Linking } from 'react-native';
import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission } from '../camera';
import { CameraView } from './CameraView';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  getPermission: async () =>
    PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openSystemSettings: () => Linking.openSettings(),
  View: CameraView,
};
