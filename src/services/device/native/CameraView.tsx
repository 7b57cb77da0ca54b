import React, {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';
import { convertPathToUri, getFileName } from './fileUri';

/** `useCameraDevice` is not used: it returns undefined both while loading and without a camera. */
async function getBackCamera(): Promise<CameraDevice> {
  const device = await getDefaultCameraDevice('back');
  if (!device) {
    throw new Error('The device has no back camera');
  }
  return device;
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onError,
  style,
}: CameraViewProps): React.JSX.Element {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  // iOS captures HEIC by default.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    getBackCamera().then(setDevice, error => reportError(error));
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      const uri = convertPathToUri(filePath);
      return { uri, name: getFileName(uri) };
    },
  }));

  if (!device) {
    return <View style={style} />;
  }

  // Setting any torch mode fails without a torch or a running session.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      // The preview shows the whole frame, so that the user sees what is captured.
      resizeMode="contain"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
