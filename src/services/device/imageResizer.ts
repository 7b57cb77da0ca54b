/** Pixel dimensions as displayed, after EXIF rotation. */
export interface ImageSize {
  width: number;
  height: number;
}

export interface ResizeOptions extends ImageSize {
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export interface ResizedImage extends ImageSize {
  uri: string;
}

/** Reads JPEG, PNG and HEIC. Both methods reject an image that cannot be decoded. */
export interface ImageResizer {
  getImageSize(uri: string): Promise<ImageSize>;
  /** Writes an upright, temporary JPEG that fits `width` and `height`. Never enlarges. */
  resizeToJpeg(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}
