import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/**
 * Keeps the upload queue, in Documents, and the database, in Library, out of iOS backups.
 * Android's manifest turns backups off.
 */
export async function excludeDataFromBackups(): Promise<void> {
  if (Platform.OS === 'ios' && LibraryDirectoryPath) {
    // For an existing directory, `mkdir` only sets the attribute. Each launch sets it again.
    await Promise.allSettled(
      [DocumentDirectoryPath, LibraryDirectoryPath].map(path =>
        mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
      ),
    );
  }
}
