import '../../../../test/nativeLibraries';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickers } from './pickers';

describe('Files', () => {
  test('each picked file is copied and keeps its display name', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: '03/2026.pdf' },
      { uri: 'content://2', name: null },
    ]);
    keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => [
      { status: 'success', localUri: `file:///${uri.slice(-1)}/${fileName}` },
    ]);

    expect(await pickers.pickFiles()).toEqual([
      { uri: 'file:///1/document', name: '03/2026.pdf' },
      { uri: 'file:///2/document', name: 'document' },
    ]);
  });

  test('cancellation gives no files', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickers.pickFiles()).toEqual([]);
  });

  test('another picker error rejects', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    pick.mockRejectedValue(error);
    await expect(pickers.pickFiles()).rejects.toBe(error);
  });

  test('a file that the provider denies rejects', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'a.pdf' }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Permission Denial' },
    ]);
    await expect(pickers.pickFiles()).rejects.toThrow('Permission Denial');
  });
});

describe('Photos', () => {
  test('photos are requested up to the limit in a compatible format', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/1.jpg', fileName: 'IMG_1.jpg' }],
    });

    expect(await pickers.pickPhotos(5)).toEqual([
      { uri: 'file:///tmp/1.jpg', name: 'IMG_1.jpg' },
    ]);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 5,
      assetRepresentationMode: 'compatible',
    });
  });

  test('cancellation gives no files', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await pickers.pickPhotos(5)).toEqual([]);
  });

  test('denial rejects', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(pickers.pickPhotos(5)).rejects.toThrow('permission');
  });
});
