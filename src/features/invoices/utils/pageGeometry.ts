import type { FieldEvidence } from '../../../services/api';

/** Fractions of the page image. */
export type Bounds = NonNullable<FieldEvidence['location']>['bounds'];

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

const PAGE_MARGIN = 14;
const OVERVIEW_WIDTH_FRACTION = 0.78;
/** The height at which a highlighted line of text is legible, in points. */
const LEGIBLE_HEIGHT = 12;
const MAX_PAGE_WIDTH_FRACTION = 2;
const MAX_HIGHLIGHT_WIDTH_FRACTION = 0.85;

/** Centers `focus` in the frame without showing more than the margin beyond the page's edges. */
function getOffset(
  frameLength: number,
  pageLength: number,
  focus: number,
): number {
  if (pageLength + 2 * PAGE_MARGIN <= frameLength) {
    return (frameLength - pageLength) / 2;
  }
  const centeredOffset = frameLength / 2 - focus * pageLength;
  return Math.min(
    PAGE_MARGIN,
    Math.max(frameLength - pageLength - PAGE_MARGIN, centeredOffset),
  );
}

function getPageWidth(
  frame: Size,
  aspectRatio: number,
  bounds: Bounds | undefined,
): number {
  const overviewWidth = frame.width * OVERVIEW_WIDTH_FRACTION;
  if (!bounds) {
    return overviewWidth;
  }
  const legibleWidth =
    (LEGIBLE_HEIGHT / (bounds.bottom - bounds.top)) * aspectRatio;
  const fittingWidth =
    (frame.width * MAX_HIGHLIGHT_WIDTH_FRACTION) / (bounds.right - bounds.left);
  return Math.max(
    overviewWidth,
    Math.min(legibleWidth, fittingWidth, frame.width * MAX_PAGE_WIDTH_FRACTION),
  );
}

/** Positions a page in `frame` to show its top or, enlarged and centered, `bounds`. */
export function positionPage(
  frame: Size,
  aspectRatio: number,
  bounds?: Bounds,
): Rectangle {
  const width = getPageWidth(frame, aspectRatio, bounds);
  const height = width / aspectRatio;
  return {
    width,
    height,
    left: getOffset(
      frame.width,
      width,
      bounds ? (bounds.left + bounds.right) / 2 : 0.5,
    ),
    top: getOffset(
      frame.height,
      height,
      bounds ? (bounds.top + bounds.bottom) / 2 : 0,
    ),
  };
}

/** The largest size of `aspectRatio` that fits in `frame` with its margin. */
export function fitPage(frame: Size, aspectRatio: number): Size {
  const width = Math.min(
    frame.width - 2 * PAGE_MARGIN,
    (frame.height - 2 * PAGE_MARGIN) * aspectRatio,
  );
  return { width, height: width / aspectRatio };
}
