import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import {
  Icon,
  type IconName,
  Text,
  Touchable,
} from '../../../shared/components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import type { PageCapture } from '../hooks/usePageCapture';

const SHUTTER_SIZE = 72;
/** A larger label would run into the button beside it. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SideButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

function SideButton({
  icon,
  label,
  isDisabled,
  onPress,
}: SideButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.sideButton}
    >
      <Icon name={icon} size={26} color="onHeader" />
      <Text
        variant="captionStrong"
        color="onHeader"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The shutter in the viewfinder; Retake, confirmation and Add page over a photo. */
export function CameraControls({
  capture,
}: {
  capture: PageCapture;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (!capture.isReviewing) {
    return (
      <View style={styles.controls}>
        <Touchable
          aria-label={t('upload.camera.takePhoto')}
          disabled={capture.isCapturing}
          onPress={capture.capturePage}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <SideButton
        icon="camera-retake-outline"
        label={t('upload.camera.retake')}
        isDisabled={capture.isFinishing}
        onPress={capture.retakePage}
      />
      <Touchable
        aria-label={t('upload.camera.usePages', {
          count: capture.pages.length,
        })}
        disabled={capture.isFinishing}
        onPress={capture.finish}
        style={styles.finishButton}
      >
        {capture.isFinishing ? (
          <ActivityIndicator color={colors.header} />
        ) : (
          <Icon name="check" color="header" />
        )}
        <Text
          variant="cardTitle"
          color="header"
          align="center"
          style={styles.finishLabel}
        >
          {t('upload.camera.usePages', { count: capture.pages.length })}
        </Text>
      </Touchable>
      <SideButton
        icon="file-plus-outline"
        label={t('upload.camera.addPage')}
        isDisabled={capture.isFinishing || !capture.canAddPage}
        onPress={capture.addPage}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    minHeight: SHUTTER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onHeader,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
  sideButton: {
    flex: 1,
    minWidth: SHUTTER_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
  },
  finishButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
  finishLabel: { flexShrink: 1 },
}));
