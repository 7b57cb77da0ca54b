import '../../../../test/nativeLibraries';
import { Platform } from 'react-native';
import appConfig from '../../../../app.config.json';
import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  createDirectories,
  deleteDirectories,
  pathsExcludedFromBackup,
} from '../../../../test/nativeFileSystem';
import { createNativeServices } from '.';

beforeEach(createDirectories);
afterEach(deleteDirectories);

test('the directories of the queue and the database are excluded from iOS backups', () => {
  createNativeServices(appConfig);

  expect([...pathsExcludedFromBackup]).toEqual(
    Platform.OS === 'ios' ? [DocumentDirectoryPath, LibraryDirectoryPath] : [],
  );
});
