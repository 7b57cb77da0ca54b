import { PDFDocument } from '@cantoo/pdf-lib';
import { lightFormat } from 'date-fns/lightFormat';
import { nanoid } from 'nanoid';

import { MAX_FILE_BYTES } from '../../../config';
import type { LocalFile } from '../../../services/device';
import { getUploadSize, JPEG_QUALITY, scaleSize } from './imageScaling';
import type { FileServices } from './prepareFile';

/** The width of A4. Each page's height follows its photo. */
const PAGE_WIDTH_POINTS = 595;
/** Leaves room for the PDF's own structure around the images. */
const MAX_IMAGE_BYTES = MAX_FILE_BYTES - 64 * 1024;
/** Quality drops before resolution does, since text recognition depends on resolution more. */
const COMPRESSION_STEPS = [
  { scale: 1, quality: JPEG_QUALITY },
  { scale: 1, quality: 65 },
  { scale: 1, quality: 45 },
  { scale: 0.75, quality: 45 },
  { scale: 0.5, quality: 45 },
];

/** Re-encoding also applies the EXIF rotation, which a PDF ignores. */
async function compressPhoto(
  { fileSystem, imageResizer }: FileServices,
  uri: string,
  maxByteCount: number,
): Promise<Uint8Array> {
  const size = getUploadSize(await imageResizer.getImageSize(uri));
  for (const { scale, quality } of COMPRESSION_STEPS) {
    const jpeg = await imageResizer.resizeToJpeg(uri, {
      ...scaleSize(size, scale),
      quality,
    });
    if ((await fileSystem.getByteCount(jpeg.uri)) <= maxByteCount) {
      return fileSystem.readBytes(jpeg.uri);
    }
  }
  throw new Error(
    `The photo at ${uri} does not compress to ${maxByteCount} bytes`,
  );
}

async function createPdf(
  services: FileServices,
  photos: LocalFile[],
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const photo of photos) {
    const jpegBytes = await compressPhoto(
      services,
      photo.uri,
      MAX_IMAGE_BYTES / photos.length,
    );
    const image = await pdf.embedJpg(jpegBytes);
    const size = image.scale(PAGE_WIDTH_POINTS / image.width);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save();
}

/** Returns a single photo as it is, and several as one PDF within the file size limit. */
export async function combinePhotos(
  services: FileServices,
  photos: LocalFile[],
): Promise<LocalFile> {
  const stem = `Scan ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss')}`;
  if (photos.length === 1) {
    return { uri: photos[0].uri, name: `${stem}.jpg` };
  }
  const uri = services.fileSystem.getUri('cache', `scans/${nanoid()}.pdf`);
  await services.fileSystem.writeBytes(uri, await createPdf(services, photos));
  return { uri, name: `${stem}.pdf` };
}
