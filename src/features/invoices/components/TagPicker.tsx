import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '../../../i18n';
import type { Invoice } from '../../../services/api';
import { useTagInvoices, useTags } from '../../../services/data';
import {
  Button,
  ColorDot,
  Notice,
  OptionRow,
  Sheet,
  Text,
} from '../../../shared/components/ui';
import { TagEditorSheet } from '../../tags';

interface TagPickerProps {
  invoiceIds: string[];
  /** Those of `invoiceIds` that are in memory; "Select all" also covers unloaded pages. */
  loadedInvoices: Invoice[];
  onClose: () => void;
  onSaved?: () => void;
}

/** A sheet that adds and removes tags on one or more invoices. It is open while mounted. */
export function TagPicker({
  invoiceIds,
  loadedInvoices,
  onClose,
  onSaved,
}: TagPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const tagging = useTagInvoices();
  const [isCreatingTag, setIsCreatingTag] = useState(false);
  /** By tag id: true adds the tag to every invoice, false removes it from every invoice. */
  const [changes, setChanges] = useState<Record<string, boolean>>({});

  function getCheckedState(tagId: string): boolean | 'mixed' {
    const taggedCount = loadedInvoices.filter(invoice =>
      invoice.tagIds.includes(tagId),
    ).length;
    return (
      changes[tagId] ??
      (taggedCount > 0 && (taggedCount === invoiceIds.length || 'mixed'))
    );
  }

  function saveChanges(): void {
    const tagIds = Object.keys(changes);
    tagging.mutate(
      {
        invoiceIds,
        addTagIds: tagIds.filter(id => changes[id]),
        removeTagIds: tagIds.filter(id => !changes[id]),
      },
      {
        onSuccess: () => {
          onClose();
          onSaved?.();
        },
      },
    );
  }

  return (
    <>
      <Sheet
        title={t('invoices.tags.title')}
        subtitle={
          invoiceIds.length > 1
            ? t('common.invoiceCount', { count: invoiceIds.length })
            : undefined
        }
        isOpen={!isCreatingTag}
        onClose={onClose}
      >
        <View>
          {tags.length === 0 && (
            <Text color="textSecondary">{t('invoices.tags.none')}</Text>
          )}
          {tags.map(tag => (
            <OptionRow
              key={tag.id}
              role="checkbox"
              label={tag.name}
              leading={<ColorDot color={tag.color} size={12} />}
              isChecked={getCheckedState(tag.id)}
              onPress={() =>
                setChanges({
                  ...changes,
                  [tag.id]: getCheckedState(tag.id) !== true,
                })
              }
            />
          ))}
        </View>
        {tagging.error && (
          <Notice tone="error" message={translateError(tagging.error)} />
        )}
        <Button
          variant="secondary"
          icon="plus"
          label={t('invoices.tags.create')}
          onPress={() => setIsCreatingTag(true)}
        />
        <Button
          label={t('common.save')}
          isDisabled={Object.keys(changes).length === 0}
          isLoading={tagging.isPending}
          onPress={saveChanges}
        />
      </Sheet>
      <TagEditorSheet
        isOpen={isCreatingTag}
        onClose={() => setIsCreatingTag(false)}
        onSaved={tag => setChanges({ ...changes, [tag.id]: true })}
      />
    </>
  );
}
