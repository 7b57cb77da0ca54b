import { type ReactElement, useEffect } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { UploadSource } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { createStyles, sizes, spacing, useTheme } from '../../../theme';

const PAGE_ASPECT_RATIO = 0.8;
const WINDOW_HEIGHT_FRACTION = 0.34;
const BEAM_HEIGHT = 44;
const SWEEP_DURATION_MS = 1400;
const RESTING_POSITION = 0.3;

function ScanBeam({ pageHeight }: { pageHeight: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? RESTING_POSITION : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.value * (pageHeight - BEAM_HEIGHT) }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      position.value = withRepeat(
        withTiming(1, { duration: SWEEP_DURATION_MS }),
        -1,
        true,
      );
    }
  }, [isMotionReduced, position]);

  return (
    <Animated.View style={[styles.beam, animatedStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#beam)" />
      </Svg>
    </Animated.View>
  );
}

interface DocumentPreviewProps extends Pick<UploadSource, 'uri' | 'mimeType'> {
  isScanning?: boolean;
}

/** The user's own document, with a moving beam while it is being read. */
export function DocumentPreview({
  uri,
  mimeType,
  isScanning = false,
}: DocumentPreviewProps): ReactElement {
  const styles = useStyles();
  const { PdfViewer } = useDeviceServices();
  const height = Math.round(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
  );
  return (
    <View
      aria-hidden
      style={[styles.container, { height, width: height * PAGE_ASPECT_RATIO }]}
    >
      <View style={styles.page}>
        {mimeType === 'application/pdf' ? (
          <PdfViewer uri={uri} style={StyleSheet.absoluteFill} />
        ) : (
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {isScanning && <ScanBeam pageHeight={height} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignSelf: 'center', pointerEvents: 'none' },
  page: {
    flex: 1,
    borderRadius: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  beam: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    height: BEAM_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
}));
