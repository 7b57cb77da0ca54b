import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { translateError } from '../../../i18n';
import type { Tag } from '../../../services/api';
import {
  useApiMutation,
  useCurrentWorkspace,
  useTags,
} from '../../../services/data';
import {
  useConfirm,
  useSheetDiscardGuard,
} from '../../../shared/components/ui';
import { suggestTagColor } from '../tagColors';

const MAX_NAME_LENGTH = 30;

type TagValues = Pick<Tag, 'name' | 'color'>;

export interface TagFormOptions {
  /** The tag to edit. Without it the form creates one. */
  tag?: Tag;
  onClose: () => void;
  onSaved?: (tag: Tag) => void;
}

interface TagFormState {
  control: Control<TagValues>;
  saveTag(): void;
  isSaving: boolean;
  deleteTag(tag: Tag): void;
  isDeleting: boolean;
}

export function useTagForm({
  tag,
  onClose,
  onSaved,
}: TagFormOptions): TagFormState {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const workspaceId = useCurrentWorkspace().id;
  const { data: tags = [] } = useTags();
  const schema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('tags.nameRequired'))
      .max(
        MAX_NAME_LENGTH,
        t('tags.nameTooLong', { maxLength: MAX_NAME_LENGTH }),
      ),
    color: z.string(),
  });
  const { control, handleSubmit, setError, formState } = useForm<TagValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? suggestTagColor(tags),
    },
  });
  useSheetDiscardGuard(formState.isDirty);
  const saving = useApiMutation((api, values: TagValues) =>
    tag
      ? api.tags.updateTag(tag.id, values)
      : api.tags.createTag({ workspaceId, ...values }),
  );
  const deletion = useApiMutation((api, tagId: string) =>
    api.tags.deleteTag(tagId),
  );

  function showError(error: Error): void {
    setError('name', { message: translateError(error) });
  }

  function saveTag(values: TagValues): void {
    saving.mutate(values, {
      onSuccess: savedTag => {
        onSaved?.(savedTag);
        onClose();
      },
      onError: showError,
    });
  }

  async function deleteTag({ id, name }: Tag): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tags.deleteTitle', { name }),
      message: t('tags.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, { onSuccess: () => onClose(), onError: showError });
    }
  }

  return {
    control,
    saveTag: () => handleSubmit(saveTag)(),
    isSaving: saving.isPending,
    deleteTag,
    isDeleting: deletion.isPending,
  };
}
