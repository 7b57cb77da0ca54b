import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../../shared/components/layout';
import { EmptyState } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { DocumentPreview } from '../components/DocumentPreview';
import { DraftFooter } from '../components/DraftFooter';
import { DraftPreview } from '../components/DraftPreview';
import { useShareIntakeScreen } from '../hooks/useShareIntakeScreen';

export function ShareIntakeScreen({
  navigation,
}: RootScreenProps<'ShareIntake'>): ReactElement {
  const { t } = useTranslation();
  const { draft, submission, isEmpty } = useShareIntakeScreen();
  return (
    <Screen
      header={<Header title={t('upload.shareIntake.title')} leading="close" />}
      footer={
        draft.files.length > 0 && (
          <DraftFooter draft={draft} submission={submission} />
        )
      }
    >
      {draft.files.length === 1 && (
        <DocumentPreview
          uri={draft.files[0].uri}
          mimeType={draft.files[0].mimeType}
        />
      )}
      <DraftPreview draft={draft} />
      {isEmpty && (
        <EmptyState
          icon="file-hidden"
          title={t('upload.shareIntake.emptyTitle')}
          message={t('upload.shareIntake.emptyMessage')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
