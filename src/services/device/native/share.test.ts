import '../../../../test/nativeLibraries';
import NativeShare from 'react-native-share';
import { share } from './share';

const file = { uri: 'file:///cache/a.csv', mimeType: 'text/csv' };

test('a file is shared with its type', async () => {
  NativeShare.open.mockResolvedValue({ success: true });
  await share.shareFile(file);
  expect(NativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: file.uri, type: 'text/csv' }),
  );
});

test.each([
  ['file', () => share.shareFile(file)],
  ['text', () => share.shareText('Total 12.00')],
])(
  'dismissing the sheet of a %s is not an error',
  async (_kind, startSharing) => {
    NativeShare.open.mockImplementation(async ({ failOnCancel = true }) =>
      failOnCancel
        ? Promise.reject(new Error('User did not share'))
        : { dismissedAction: true },
    );
    await expect(startSharing()).resolves.toBeUndefined();
  },
);

test('a failure of the sheet rejects', async () => {
  NativeShare.open.mockRejectedValue(new Error('not_available'));
  await expect(share.shareFile(file)).rejects.toThrow('not_available');
});
