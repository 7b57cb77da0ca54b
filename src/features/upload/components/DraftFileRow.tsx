import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PAGE_COUNT } from '../../../config';
import { Avatar, IconButton, Row } from '../../../shared/components/ui';
import { formatFileSize, joinDetails } from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { DraftFile } from '../hooks/useDraftFiles';

interface DraftFileRowProps {
  file: DraftFile;
  onRemove(): void;
}

/** A PDF that the device cannot open only gets a warning: the server has the last word. */
export function DraftFileRow({
  file,
  onRemove,
}: DraftFileRowProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, pageCount } = file;
  const failure =
    pageCount !== null && pageCount > MAX_PAGE_COUNT
      ? 'too_many_pages'
      : file.pdfFailure;
  const typeIcon =
    file.mimeType === 'application/pdf' ? 'file-pdf-box' : 'file-image-outline';
  return (
    <Row
      leading={
        <Avatar
          icon={failure ? 'alert-outline' : typeIcon}
          tone={failure ? 'warning' : 'info'}
        />
      }
      title={fileName}
      subtitle={joinDetails([
        formatFileSize(file.byteCount),
        pageCount !== null && t('common.pageCount', { count: pageCount }),
        failure && t(`errors.failures.${failure}`),
      ])}
      trailing={
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            size={20}
            color="textSecondary"
            accessibilityLabel={t('upload.removeFile', { fileName })}
            onPress={onRemove}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
