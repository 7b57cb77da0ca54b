import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { LocalFile } from '../localFile';
import type { Pickers } from '../pickers';
import { getFileName } from './fileUri';

/** A provider's display name may be missing or hold a path separator. */
const LOCAL_COPY_NAME = 'document';

/** Copies `response` into the cache, because access to a picked URI expires. */
async function copyToCache(
  response: DocumentPickerResponse,
): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: response.uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return { uri: copy.localUri, name: response.name ?? LOCAL_COPY_NAME };
}

async function pickFiles(): Promise<LocalFile[]> {
  try {
    const responses = await pick({
      type: [types.pdf, types.images],
      allowMultiSelection: true,
    });
    return await Promise.all(responses.map(copyToCache));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Otherwise iOS returns HEIC bytes under a JPEG name.
    assetRepresentationMode: 'compatible',
  });
  if (response.errorCode) {
    throw new Error(
      `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
    );
  }
  return (response.assets ?? []).map(({ uri, fileName }) => {
    if (!uri) {
      throw new Error('launchImageLibrary returned an asset without a uri');
    }
    return { uri, name: fileName ?? getFileName(uri) };
  });
}

export const pickers: Pickers = { pickFiles, pickPhotos };
