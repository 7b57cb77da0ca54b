import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './localFile';

/** `undetermined`: a prompt can be shown. `denied`: only the system settings can grant it. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface CameraViewHandle {
  /** Captures a JPEG, whose rotation may be in its EXIF data. Rejects on failure. */
  capturePhoto(): Promise<LocalFile>;
}

export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  /** Pass `false` while the screen is hidden or the app is in the background. */
  isActive: boolean;
  /** Ignored by a camera without a torch. */
  isTorchOn: boolean;
  /** Called when the device has no back camera or the camera fails. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Prompts if the system allows it. A refusal resolves to `denied`. */
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** The back camera's preview. Render it only with the permission granted. */
  View: ComponentType<CameraViewProps>;
}
