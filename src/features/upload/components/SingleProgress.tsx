import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUploadQueue } from '../../../services/data';
import { Header, Screen } from '../../../shared/components/layout';
import { Avatar, Button, Text } from '../../../shared/components/ui';
import { spacing } from '../../../theme';
import { useUploadActions } from '../hooks/useUploadActions';
import { getStagePresentation } from '../utils/stagePresentation';
import {
  isActiveStage,
  isSuccessStage,
  type TrackedUpload,
} from '../utils/uploadStage';
import { DocumentPreview } from './DocumentPreview';
import { StageSteps } from './StageSteps';
import { WorkspaceRow } from './WorkspaceRow';

const PROBLEM_ICON_SIZE = 72;

/** One file's stages or, when it has stopped, the reason and the ways forward. */
export function SingleProgress(trackedUpload: TrackedUpload): ReactElement {
  const { upload, stage } = trackedUpload;
  const { icon, tone, title, message } = getStagePresentation(trackedUpload);
  const { uploadStore } = useUploadQueue();
  const actions = useUploadActions(trackedUpload);
  const isProgressShown = isActiveStage(stage) || isSuccessStage(stage);
  return (
    <Screen
      header={<Header title="" leading="close" />}
      footer={actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
      contentStyle={[styles.content, !isProgressShown && styles.centered]}
    >
      {isProgressShown ? (
        <DocumentPreview
          uri={uploadStore.getFileUri(upload)}
          mimeType={upload.mimeType}
          isScanning={stage === 'extracting'}
        />
      ) : (
        <View style={styles.problemIcon}>
          <Avatar icon={icon} tone={tone} size={PROBLEM_ICON_SIZE} isRound />
        </View>
      )}
      <View aria-live="polite" style={styles.titles}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}
        >
          {upload.fileName}
        </Text>
      </View>
      {message !== '' && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {isProgressShown && <StageSteps {...trackedUpload} />}
      {stage === 'workspace_lost' && <WorkspaceRow />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  centered: { justifyContent: 'center' },
  problemIcon: { alignSelf: 'center' },
  message: { paddingHorizontal: spacing.lg },
  titles: { gap: spacing.xs },
});
