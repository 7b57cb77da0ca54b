import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'react-native';
import type { ImageResizer } from '../imageResizer';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
/** Dropping the metadata also drops the photo's location. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async getImageSize(uri) {
    const { width, height } = await Image.getSize(uri);
    // iOS reports an undecodable file as 0 by 0 instead of rejecting.
    if (width <= 0 || height <= 0) {
      throw new Error(`Cannot decode the image at ${uri}`);
    }
    return { width, height };
  },

  async resizeToJpeg(uri, { width, height, quality }) {
    const image = await NativeImageResizer.createResizedImage(
      uri,
      width,
      height,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_PATH,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: image.uri, width: image.width, height: image.height };
  },
};
