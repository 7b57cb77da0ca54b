import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header, Screen } from '../../../shared/components/layout';
import {
  Button,
  Notice,
  ProgressBar,
  RowGroup,
  Text,
} from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation';
import { joinDetails } from '../../../shared/utils';
import { spacing } from '../../../theme';
import {
  isActiveStage,
  isSuccessStage,
  type TrackedUpload,
  type UploadStage,
} from '../utils/uploadStage';
import { UploadRow } from './UploadRow';

/** Several files' overall progress, and a result for each. */
export function BatchProgress({
  trackedUploads,
}: {
  trackedUploads: TrackedUpload[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const countUploads = (isCounted: (stage: UploadStage) => boolean): number =>
    trackedUploads.filter(({ stage }) => isCounted(stage)).length;
  const fileCount = trackedUploads.length;
  const finishedCount = fileCount - countUploads(isActiveStage);
  const addedCount = countUploads(isSuccessStage);
  const reviewCount = countUploads(stage => stage === 'needs_review');
  const heldCount = countUploads(stage => stage === 'quota_exceeded');
  const isOffline = countUploads(stage => stage === 'offline') > 0;
  const isFinished = finishedCount === fileCount;
  const progressText = t('upload.batch.progress', { finishedCount, fileCount });
  const finishedTitle =
    addedCount > 0
      ? t('upload.batch.added', { count: addedCount })
      : t('upload.batch.noneAdded');
  const activeTitle = t(
    isOffline ? 'upload.stages.offline' : 'upload.batch.title',
  );

  const finishedFooter = (
    <>
      {reviewCount > 0 && (
        <Button
          label={t('upload.batch.review', { count: reviewCount })}
          onPress={() => navigation.popTo('Tabs', { screen: 'Review' })}
        />
      )}
      <Button
        label={t('common.done')}
        variant={reviewCount > 0 ? 'plain' : 'primary'}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen
      header={<Header title="" leading="close" />}
      footer={
        isFinished ? (
          finishedFooter
        ) : (
          <Button
            label={t('upload.actions.continueInBackground')}
            variant="plain"
            onPress={navigation.goBack}
          />
        )
      }
    >
      <View aria-live="polite" style={styles.summary}>
        <Text role="heading" variant="screenTitle">
          {isFinished ? finishedTitle : activeTitle}
        </Text>
        <Text color="textSecondary" isTabular>
          {joinDetails([
            progressText,
            finishedCount > addedCount &&
              t('upload.batch.needAttention', {
                count: finishedCount - addedCount,
              }),
          ])}
        </Text>
        <ProgressBar
          fraction={finishedCount / fileCount}
          accessibilityLabel={progressText}
          style={styles.progressBar}
        />
      </View>
      {heldCount > 0 && (
        <Notice
          tone="warning"
          message={t('upload.batch.held', { count: heldCount })}
        />
      )}
      <RowGroup>
        {trackedUploads.map(trackedUpload => (
          <UploadRow key={trackedUpload.upload.id} {...trackedUpload} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  progressBar: { marginTop: spacing.sm },
});
