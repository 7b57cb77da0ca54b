import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../../services/api';
import {
  useCurrentWorkspace,
  useInvoiceCount,
  useSync,
  useTags,
} from '../../../services/data';
import {
  ColorDot,
  EmptyState,
  ErrorState,
  Footnote,
  Row,
  RowGroup,
  SkeletonRows,
} from '../../../shared/components/ui';

const DOT_SIZE = 14;

interface TagListProps {
  onCreate: () => void;
  onEdit: (tag: Tag) => void;
}

export function TagList({ onCreate, onEdit }: TagListProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const { data: tags } = useTags();
  const { hasSynced, hasFailed, refresh } = useSync();

  if (tags?.length) {
    return (
      <>
        <RowGroup>
          {tags.map(tag => (
            <TagRow key={tag.id} tag={tag} onPress={() => onEdit(tag)} />
          ))}
        </RowGroup>
        {workspace.memberCount > 1 && (
          <Footnote
            text={t('tags.sharedHint', { workspaceName: workspace.name })}
          />
        )}
      </>
    );
  }
  if (tags && hasSynced) {
    return (
      <EmptyState
        icon="tag-outline"
        title={t('tags.emptyTitle')}
        message={t('tags.emptyMessage')}
        action={{ label: t('tags.createTag'), onPress: onCreate }}
      />
    );
  }
  return hasFailed ? (
    <ErrorState onRetry={refresh} />
  ) : (
    <SkeletonRows rowCount={3} />
  );
}

function TagRow({
  tag,
  onPress,
}: {
  tag: Tag;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: count } = useInvoiceCount({ tagIds: [tag.id] });
  return (
    <Row
      leading={<ColorDot color={tag.color} size={DOT_SIZE} />}
      title={tag.name}
      value={
        count === undefined ? undefined : t('common.invoiceCount', { count })
      }
      onPress={onPress}
    />
  );
}
