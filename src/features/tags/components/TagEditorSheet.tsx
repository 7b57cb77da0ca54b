import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../shared/components/ui';
import { useTagForm } from '../hooks/useTagForm';
import type { TagFormOptions } from '../hooks/useTagForm';
import { ColorPicker } from './ColorPicker';

interface TagEditorSheetProps extends TagFormOptions {
  isOpen: boolean;
}

/** Creates a tag in the current workspace, or edits `tag`. */
export function TagEditorSheet({
  isOpen,
  ...options
}: TagEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={options.onClose}
      title={t(options.tag ? 'tags.editTag' : 'tags.newTag')}
    >
      <TagForm {...options} />
    </Sheet>
  );
}

function TagForm(options: TagFormOptions): ReactElement {
  const { t } = useTranslation();
  const { control, saveTag, isSaving, deleteTag, isDeleting } =
    useTagForm(options);
  const { tag } = options;
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label={t('tags.name')}
            placeholder={t('tags.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoFocus={!tag}
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <Button
        label={t(tag ? 'common.save' : 'tags.createTag')}
        isLoading={isSaving}
        isDisabled={isDeleting}
        onPress={saveTag}
      />
      {tag && (
        <Button
          label={t('tags.deleteTag')}
          variant="destructive"
          isLoading={isDeleting}
          isDisabled={isSaving}
          onPress={() => deleteTag(tag)}
        />
      )}
    </>
  );
}
