import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useIsForeground } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { Text } from '../../../shared/components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import type { PageCapture } from '../hooks/usePageCapture';

interface ViewfinderProps {
  capture: PageCapture;
  isTorchOn: boolean;
  onError(): void;
}

/** The camera stays mounted under a reviewed photo, so that the next page needs no restart. */
export function Viewfinder({
  capture,
  isTorchOn,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useDeviceServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return (
    <View style={styles.frame}>
      <camera.View
        ref={capture.cameraRef}
        isActive={isFocused && isForeground}
        isTorchOn={isTorchOn && !capture.isReviewing}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {capture.isReviewing ? (
        <Image
          accessible
          aria-label={t('upload.camera.photoOfPage', {
            pageNumber: capture.pageIndex + 1,
          })}
          source={{ uri: capture.pages[capture.pageIndex].uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      ) : (
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onHeader" align="center">
            {t('upload.camera.hint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  photo: { backgroundColor: colors.viewfinder },
  hint: {
    margin: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
