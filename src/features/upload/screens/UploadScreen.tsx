import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../../shared/components/layout';
import { Footnote } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { DraftFooter } from '../components/DraftFooter';
import { DraftPreview } from '../components/DraftPreview';
import { SourceOptions } from '../components/SourceOptions';
import { useUploadScreen } from '../hooks/useUploadScreen';

export function UploadScreen(props: RootScreenProps<'Upload'>): ReactElement {
  const { t } = useTranslation();
  const { draft, submission, sources } = useUploadScreen(props);
  return (
    <Screen
      header={<Header title={t('upload.title')} leading="close" />}
      footer={
        draft.files.length > 0 && (
          <DraftFooter draft={draft} submission={submission} />
        )
      }
    >
      <SourceOptions sources={sources} />
      {draft.files.length === 0 && <Footnote text={t('upload.shareHint')} />}
      <DraftPreview draft={draft} />
    </Screen>
  );
}
