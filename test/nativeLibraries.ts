// Replaces each native library with a mock of its documented interface. Import this first.

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFileSystem'));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: require('react-native').Platform.OS === 'ios',
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    Error: { CANCELED: '1001' },
  },
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    const database = require('./testDatabase').openTestDatabase();
    const execute = async (sql, parameters) => ({
      rows: await (await database).execute(sql, parameters),
    });
    return { execute, executeSync: execute };
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('./testServices').createMemoryStorage(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf', images: 'image/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));
jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-vision-camera', () => {
  const photoOutput = { capturePhotoToFile: jest.fn() };
  return {
    Camera: 'Camera',
    VisionCamera: { requestCameraPermission: jest.fn() },
    getDefaultCameraDevice: jest.fn(),
    usePhotoOutput: () => photoOutput,
  };
});
jest.mock('../src/services/device/native/specs/NativeBilling', () => ({
  getLocalizedPrice: jest.fn(),
  purchase: jest.fn(),
  getActivePurchases: jest.fn(),
  syncPurchases: jest.fn(),
  finishTransaction: jest.fn(),
  startObserving: jest.fn(),
  onPurchaseUpdate: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('../src/services/device/native/specs/NativeShareIntake', () => ({
  getInboxPath: jest.fn(),
  startObserving: jest.fn(),
  onInboxChange: jest.fn(() => ({ remove: jest.fn() })),
}));

afterEach(() => jest.clearAllMocks());
