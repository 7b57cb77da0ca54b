import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../../theme';
import type { Bounds, Size } from '../utils/pageGeometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: ANIMATION_DURATION_MS };
const WHOLE_PAGE: Bounds = { left: 0, top: 0, right: 1, bottom: 1 };

/** The offsets are those of the page's center from the frame's center. */
interface Transform {
  [key: string]: number;
  scale: number;
  x: number;
  y: number;
}

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Limits the offsets so that the page cannot be dragged out of the frame. */
function keepInFrame(
  { scale, x, y }: Transform,
  page: Size,
  frame: Size,
): Transform {
  'worklet';
  const maxX = Math.max(0, (page.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (page.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

interface Zoom {
  gesture: ReturnType<typeof useCompetingGestures>;
  pageStyle: ReturnType<typeof useAnimatedStyle>;
  /** Zooms around `bounds`, or else the page's center, for users who cannot pinch. */
  zoomBy: (factor: number, bounds?: Bounds) => void;
}

/** Pinch, drag and double-tap for a `page` that is centered in `frame`. */
export function useZoom(page: Size, frame: Size): Zoom {
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  /** The transform after scaling by `factor` around a point of the frame, which stays in place. */
  const scaleAround = (
    factor: number,
    focalX: number,
    focalY: number,
  ): Transform => {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - frame.width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - frame.height / 2) * (1 - ratio);
    return keepInFrame({ scale, x, y }, page, frame);
  };

  const pinch = usePinchGesture({
    onUpdate: event =>
      transform.set(scaleAround(event.scaleChange, event.focalX, event.focalY)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      const { scale, x, y } = transform.get();
      transform.set(
        keepInFrame(
          { scale, x: x + event.changeX, y: y + event.changeY },
          page,
          frame,
        ),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: event => {
      const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(scaleAround(factor, event.x, event.y), TIMING));
    },
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pinch, pan),
      doubleTap,
    ),
    pageStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    zoomBy: (factor, bounds = WHOLE_PAGE) => {
      const focalX =
        (frame.width + (bounds.left + bounds.right - 1) * page.width) / 2;
      const focalY =
        (frame.height + (bounds.top + bounds.bottom - 1) * page.height) / 2;
      transform.set(withTiming(scaleAround(factor, focalX, focalY), TIMING));
    },
  };
}
