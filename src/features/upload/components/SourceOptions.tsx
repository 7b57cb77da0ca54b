import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Row, RowGroup, Text } from '../../../shared/components/ui';
import type { FileSources } from '../hooks/useUploadScreen';

export function SourceOptions({
  sources,
}: {
  sources: FileSources;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {sources.isCameraDenied ? (
        <Row
          leading={<Avatar icon="camera-off-outline" tone="warning" />}
          title={t('upload.sources.camera')}
          subtitle={t('upload.sources.cameraDenied')}
          accessibilityLabel={`${t('upload.sources.cameraDenied')}, ${t(
            'upload.sources.openSettings',
          )}`}
          trailing={
            <Text variant="captionStrong" color="accent">
              {t('upload.sources.openSettings')}
            </Text>
          }
          onPress={sources.openSystemSettings}
        />
      ) : (
        <Row
          leading={<Avatar icon="camera-outline" />}
          title={t('upload.sources.camera')}
          subtitle={t('upload.sources.cameraHint')}
          isDisabled={sources.isBatchFull}
          onPress={sources.openCamera}
        />
      )}
      <Row
        leading={<Avatar icon="folder-outline" />}
        title={t('upload.sources.files')}
        subtitle={t('upload.sources.filesHint')}
        isDisabled={sources.isBatchFull}
        onPress={sources.pickFiles}
      />
      <Row
        leading={<Avatar icon="image-multiple-outline" />}
        title={t('upload.sources.photos')}
        subtitle={t('upload.sources.photosHint')}
        isDisabled={sources.isBatchFull}
        onPress={sources.pickPhotos}
      />
    </RowGroup>
  );
}
