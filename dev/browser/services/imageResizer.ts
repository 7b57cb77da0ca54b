import type { ImageResizer } from '../../../src/services/device';
import { importFile, readBlob } from './fileStore';

async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await readBlob(uri));
}

export const imageResizer: ImageResizer = {
  async getImageSize(uri) {
    const { width, height } = await decodeImage(uri);
    return { width, height };
  },

  async resizeToJpeg(uri, options) {
    const image = await decodeImage(uri);
    const scale = Math.min(
      1,
      options.width / image.width,
      options.height / image.height,
    );
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);

    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: options.quality / 100,
    });
    const file = await importFile(
      new File([jpeg], 'resized.jpg', { type: jpeg.type }),
    );
    return { uri: file.uri, width, height };
  },
};
