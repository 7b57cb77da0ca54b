import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Invoice } from '../../../../services/api';
import { useTagInvoices, useTags } from '../../../../services/data';
import { Chip, ChipGroup, Text } from '../../../../shared/components/ui';
import { useErrorToast } from '../../../../shared/hooks';
import { TagPicker } from '../TagPicker';

export function InvoiceTags({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { data: tags = [] } = useTags();
  const tagging = useTagInvoices();
  const [isPicking, setIsPicking] = useState(false);
  const appliedTags = tags.filter(tag => invoice.tagIds.includes(tag.id));
  const suggestedTags = tags.filter(
    tag =>
      invoice.suggestedTagIds.includes(tag.id) && !appliedTags.includes(tag),
  );
  return (
    <View>
      <ChipGroup>
        {appliedTags.map(tag => (
          <Chip
            key={tag.id}
            label={tag.name}
            accessibilityLabel={t('invoices.tags.change', { name: tag.name })}
            dotColor={tag.color}
            onPress={() => setIsPicking(true)}
          />
        ))}
        <Chip
          isAction
          icon="plus"
          label={t('invoices.tags.add')}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {suggestedTags.length > 0 && (
        <ChipGroup>
          <Text variant="caption" color="textSecondary">
            {t('invoices.tags.suggested')}
          </Text>
          {suggestedTags.map(tag => (
            <Chip
              key={tag.id}
              label={tag.name}
              accessibilityLabel={t('invoices.tags.addSuggested', {
                name: tag.name,
              })}
              dotColor={tag.color}
              trailingIcon="plus"
              isDisabled={tagging.isPending}
              onPress={() =>
                tagging.mutate(
                  {
                    invoiceIds: [invoice.id],
                    addTagIds: [tag.id],
                    removeTagIds: [],
                  },
                  { onError: showError },
                )
              }
            />
          ))}
        </ChipGroup>
      )}
      {isPicking && (
        <TagPicker
          invoiceIds={[invoice.id]}
          loadedInvoices={[invoice]}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
