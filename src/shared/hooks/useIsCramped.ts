import { useWindowDimensions } from 'react-native';

const MIN_COMFORTABLE_WIDTH = 350;

/** True on a narrow screen or with large text, where a layout should drop decoration or stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COMFORTABLE_WIDTH;
}
