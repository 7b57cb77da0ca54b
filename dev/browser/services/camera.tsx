import React, { useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type {
  Camera,
  CameraPermission,
  CameraViewProps,
  LocalFile,
} from '../../../src/services/device';
import { importFile } from './fileStore';

const SAMPLE_PHOTO_URL = '/samples/receipt-photo.jpg';

/** Set this `localStorage` key to `denied` to try the denied state. */
const PERMISSION_KEY = 'cameraPermission';

async function getPermission(): Promise<CameraPermission> {
  return localStorage.getItem(PERMISSION_KEY) === 'denied'
    ? 'denied'
    : 'granted';
}

async function capturePhoto(): Promise<LocalFile> {
  const photo = await (await fetch(SAMPLE_PHOTO_URL)).blob();
  return importFile(new File([photo], 'photo.jpg', { type: photo.type }));
}

function SampleCameraView({ ref, style }: CameraViewProps): React.JSX.Element {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  return (
    <View style={style}>
      <Image
        source={{ uri: SAMPLE_PHOTO_URL }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A camera that always points at the sample receipt. */
export const camera: Camera = {
  getPermission,
  requestPermission: getPermission,
  openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  View: SampleCameraView,
};
