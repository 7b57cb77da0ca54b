import '../../../../test/nativeLibraries';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  VisionCamera,
  getDefaultCameraDevice,
  usePhotoOutput as getPhotoOutput,
} from 'react-native-vision-camera';
import { camera } from './camera';

const getPreview = () => screen.UNSAFE_getByType('Camera');

async function renderCamera(device, props = {}) {
  getDefaultCameraDevice.mockResolvedValue(device);
  render(<camera.View isActive isTorchOn onError={jest.fn()} {...props} />);
  await act(async () => undefined);
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the status %s is reported as %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await camera.getPermission()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a prompt answered with %s resolves to %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
  expect(await camera.requestPermission()).toBe(expected);
});

test('a captured path becomes a file URI', async () => {
  const ref = createRef();
  getPhotoOutput().capturePhotoToFile.mockResolvedValue({
    filePath: '/tmp/photo.jpg',
  });
  await renderCamera({ hasTorch: true }, { ref });
  expect(await ref.current.capturePhoto()).toEqual({
    uri: 'file:///tmp/photo.jpg',
    name: 'photo.jpg',
  });
});

test('the torch is set only once the session runs', async () => {
  await renderCamera({ hasTorch: true });
  expect(getPreview().props.torchMode).toBeUndefined();
  fireEvent(getPreview(), 'started');
  expect(getPreview().props.torchMode).toBe('on');
});

test('a camera without a torch gets no torch mode', async () => {
  await renderCamera({ hasTorch: false });
  fireEvent(getPreview(), 'started');
  expect(getPreview().props.torchMode).toBeUndefined();
});

test('a device without a camera reports an error', async () => {
  const onError = jest.fn();
  await renderCamera(undefined, { onError });
  expect(onError).toHaveBeenCalledWith(
    new Error('The device has no back camera'),
  );
});
