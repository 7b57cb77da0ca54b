import { MAX_FILE_BYTES } from '../../../config';
import type { UploadSource } from '../../../services/data';
import type { DeviceServices, LocalFile } from '../../../services/device';
import { replaceExtension } from '../../../services/files';
import {
  type DetectedType,
  detectFileType,
  HEADER_BYTE_COUNT,
} from './detectFileType';
import { getUploadSize, JPEG_QUALITY } from './imageScaling';

export type FileServices = Pick<DeviceServices, 'fileSystem' | 'imageResizer'>;

export interface PreparedFile extends UploadSource {
  byteCount: number;
}

export type RejectionReason =
  | 'unsupported_type'
  | 'file_too_large'
  | 'unreadable'
  | 'batch_limit';

export type Preparation =
  | { file: PreparedFile }
  | { rejectionReason: RejectionReason };

/** Leaves a JPEG or PNG within the limits unchanged, and converts any other image to a JPEG. */
async function compressImage(
  { fileSystem, imageResizer }: FileServices,
  { uri, name }: LocalFile,
  type: DetectedType,
): Promise<UploadSource> {
  const size = await imageResizer.getImageSize(uri);
  const uploadSize = getUploadSize(size);
  const isWithinLimits =
    uploadSize.width === size.width &&
    (await fileSystem.getByteCount(uri)) <= MAX_FILE_BYTES;
  if (isWithinLimits && type !== 'image/heic') {
    return { uri, fileName: name, mimeType: type };
  }
  const jpeg = await imageResizer.resizeToJpeg(uri, {
    ...uploadSize,
    quality: JPEG_QUALITY,
  });
  return {
    uri: jpeg.uri,
    fileName: replaceExtension(name, 'jpg'),
    mimeType: 'image/jpeg',
  };
}

/** Checks the type by content, compresses a large image and checks the size. Never rejects. */
export async function prepareFile(
  services: FileServices,
  file: LocalFile,
): Promise<Preparation> {
  try {
    const type = detectFileType(
      await services.fileSystem.readBytes(file.uri, HEADER_BYTE_COUNT),
    );
    if (type === null) {
      return { rejectionReason: 'unsupported_type' };
    }
    const source =
      type === 'application/pdf'
        ? { uri: file.uri, fileName: file.name, mimeType: type }
        : await compressImage(services, file, type);
    const byteCount = await services.fileSystem.getByteCount(source.uri);
    return byteCount > MAX_FILE_BYTES
      ? { rejectionReason: 'file_too_large' }
      : { file: { ...source, byteCount } };
  } catch {
    return { rejectionReason: 'unreadable' };
  }
}
