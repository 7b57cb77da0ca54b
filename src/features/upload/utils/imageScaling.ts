import { MAX_IMAGE_LONG_EDGE, MIN_IMAGE_SHORT_EDGE } from '../../../config';
import type { ImageSize } from '../../../services/device';

export const JPEG_QUALITY = 85;

/** Fits the long edge to its limit, unless the short edge would fall below its own. */
export function getUploadSize({ width, height }: ImageSize): ImageSize {
  const longEdgeScale = MAX_IMAGE_LONG_EDGE / Math.max(width, height);
  const shortEdgeScale = MIN_IMAGE_SHORT_EDGE / Math.min(width, height);
  return scaleSize(
    { width, height },
    Math.min(1, Math.max(longEdgeScale, shortEdgeScale)),
  );
}

export function scaleSize(
  { width, height }: ImageSize,
  scale: number,
): ImageSize {
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
