export const MAX_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_PAGE_COUNT = 20;
export const MAX_BATCH_FILE_COUNT = 30;
export const MAX_IMAGE_LONG_EDGE = 2400;
/** Scaling stops at this short edge, so that a long receipt stays legible. */
export const MIN_IMAGE_SHORT_EDGE = 1000;
export const MAX_UPLOAD_ATTEMPTS = 5;
/** A field that was read with less confidence needs the user's review. */
export const MIN_FIELD_CONFIDENCE = 0.7;
