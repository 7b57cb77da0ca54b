import React, { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFakeBilling } from '../dev/fakeBilling';
import { fakeIdentityProvider } from '../dev/fakeIdentityProvider';
import { createMemoryFileSystem } from './memoryFileSystem';
import { openTestDatabase } from './testDatabase';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      values.set(key, value);
    },
    removeItem: async (key: string) => {
      values.delete(key);
    },
  };
}

function createNetworkStatus() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createCamera() {
  const capturePhoto = jest.fn();
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return <View testID="camera-view" {...props} />;
  }
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    capturePhoto,
    View: CameraView,
  };
}

/**
 * Returns device services with working storage and a mock for each system dialog. A test fires
 * the callbacks of the component services on their `testID`.
 */
export async function createTestServices() {
  return {
    camera: createCamera(),
    pickers: {
      pickFiles: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
    },
    DatePicker: props => <View testID="date-picker" {...props} />,
    imageResizer: {
      getImageSize: jest.fn().mockResolvedValue({ width: 1200, height: 1600 }),
      resizeToJpeg: jest.fn(async (uri, { width, height }) => ({
        uri,
        width,
        height,
      })),
    },
    PdfViewer: props => <View testID="pdf-viewer" {...props} />,
    share: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    shareIntake: {
      getPendingFiles: jest.fn().mockResolvedValue([]),
      removeFiles: jest.fn().mockResolvedValue(undefined),
      subscribe: jest.fn(() => jest.fn()),
    },
    fileSystem: createMemoryFileSystem(),
    database: await openTestDatabase(),
    preferences: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    networkStatus: createNetworkStatus(),
    identityProvider: { ...fakeIdentityProvider },
    billing: createFakeBilling(),
  };
}
