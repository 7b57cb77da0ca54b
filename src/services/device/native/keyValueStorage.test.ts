import '../../../../test/nativeLibraries';
import EncryptedStorage from 'react-native-encrypted-storage';
import { secureStorage } from './keyValueStorage';

test('a missing key reads as null', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('a stored key is removed', async () => {
  EncryptedStorage.getItem.mockResolvedValue('token');
  await secureStorage.removeItem('session');
  expect(EncryptedStorage.removeItem).toHaveBeenCalledWith('session');
});

test('a missing key is not passed to the Keychain for removal', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);
  await secureStorage.removeItem('session');
  expect(EncryptedStorage.removeItem).not.toHaveBeenCalled();
});

test('a locked Keychain rejects instead of reading as signed out', async () => {
  EncryptedStorage.getItem.mockRejectedValue(new Error('-25308'));
  await expect(secureStorage.getItem('session')).rejects.toThrow('-25308');
});
