import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  RowGroup,
  SectionTitle,
  SkeletonRows,
} from '../../../shared/components/ui';
import type { Draft } from '../hooks/useDraftFiles';
import { DraftFileRow } from './DraftFileRow';
import { PdfPageCounter } from './PdfPageCounter';
import { RejectionNotices } from './RejectionNotices';
import { WorkspaceRow } from './WorkspaceRow';

/** The chosen files, the refused ones with their reasons, and the destination workspace. */
export function DraftPreview({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const uncountedFile = draft.files.find(
    file => file.pageCount === null && file.pdfFailure === null,
  );
  return (
    <>
      <RejectionNotices rejections={draft.rejections} />
      {draft.files.length > 0 && (
        <>
          <SectionTitle title={t('upload.readyToUpload')} />
          <RowGroup>
            {draft.files.map(file => (
              <DraftFileRow
                key={file.id}
                file={file}
                onRemove={() => draft.removeFile(file.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {draft.preparingCount > 0 && <SkeletonRows rowCount={1} />}
      {draft.files.length > 0 && <WorkspaceRow />}
      {uncountedFile && (
        <PdfPageCounter
          key={uncountedFile.id}
          uri={uncountedFile.uri}
          onResult={result => draft.updateFile(uncountedFile.id, result)}
        />
      )}
    </>
  );
}
