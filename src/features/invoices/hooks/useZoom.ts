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
import type { Size } from '../utils/pageGeometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;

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
  /** Zooms around the frame's center, for users who cannot pinch. */
  zoomBy: (factor: number) => void;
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
      transform.set(
        withTiming(scaleAround(factor, event.x, event.y), {
          duration: ANIMATION_DURATION_MS,
        }),
      );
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
    zoomBy: factor =>
      transform.set(
        withTiming(scaleAround(factor, frame.width / 2, frame.height / 2), {
          duration: ANIMATION_DURATION_MS,
        }),
      ),
  };
}
