import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Header, Screen } from '../../../shared/components/layout';
import { FocusedStatusBar } from '../../../shared/components/layout/FocusedStatusBar';
import {
  Button,
  EmptyState,
  IconButton,
  Text,
} from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { createStyles, spacing } from '../../../theme';
import { CameraControls } from '../components/CameraControls';
import { PageStrip } from '../components/PageStrip';
import { Viewfinder } from '../components/Viewfinder';
import { usePageCapture } from '../hooks/usePageCapture';

export function CameraScreen({
  navigation,
}: RootScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const capture = usePageCapture();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const pageCount = capture.pages.length;

  if (hasCameraFailed) {
    return (
      <Screen
        header={<Header title={t('upload.sources.camera')} leading="close" />}
        footer={
          pageCount > 0 && (
            <Button
              variant="secondary"
              label={t('upload.camera.usePages', { count: pageCount })}
              isLoading={capture.isFinishing}
              onPress={capture.finish}
            />
          )
        }
      >
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title={t('upload.camera.failedTitle')}
          message={t('upload.camera.failedMessage')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => setHasCameraFailed(false),
          }}
        />
      </Screen>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar isOverDarkColor />
      <View style={styles.content}>
        <View style={styles.topBar}>
          <IconButton
            icon="close"
            color="onHeader"
            accessibilityLabel={t('common.close')}
            onPress={navigation.goBack}
          />
          <Text role="heading" variant="cardTitle" color="onHeader">
            {t('upload.camera.page', { pageNumber: capture.pageIndex + 1 })}
          </Text>
          {capture.isReviewing ? (
            <IconButton
              icon="trash-can-outline"
              color="onHeader"
              accessibilityLabel={t('upload.camera.removePage')}
              isDisabled={capture.isFinishing}
              onPress={capture.removePage}
            />
          ) : (
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-off'}
              color="onHeader"
              accessibilityLabel={t(
                isTorchOn ? 'upload.camera.torchOff' : 'upload.camera.torchOn',
              )}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
        <Viewfinder
          capture={capture}
          isTorchOn={isTorchOn}
          onError={() => setHasCameraFailed(true)}
        />
        <PageStrip capture={capture} />
        <CameraControls capture={capture} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewfinder },
  content: { flex: 1, gap: spacing.md, paddingBottom: spacing.lg },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
}));
