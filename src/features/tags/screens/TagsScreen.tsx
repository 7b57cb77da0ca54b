import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../../services/api';
import { useIsOnline } from '../../../services/data';
import { Header, Screen } from '../../../shared/components/layout';
import { IconButton, OfflineBanner } from '../../../shared/components/ui';
import { TagEditorSheet } from '../components/TagEditorSheet';
import { TagList } from '../components/TagList';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [editor, setEditor] = useState<{ tag?: Tag } | null>(null);
  return (
    <Screen
      header={
        <Header
          title={t('tags.title')}
          actions={
            <IconButton
              icon="plus"
              accessibilityLabel={t('tags.newTag')}
              onPress={() => setEditor({})}
            />
          }
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      <TagList
        onCreate={() => setEditor({})}
        onEdit={tag => setEditor({ tag })}
      />
      <TagEditorSheet
        isOpen={editor !== null}
        tag={editor?.tag}
        onClose={() => setEditor(null)}
      />
    </Screen>
  );
}
