import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMembers, useTags, useUser } from '../../../../services/data';
import { Chip } from '../../../../shared/components/ui';
import { spacing } from '../../../../theme';
import {
  getStatusLabel,
  STATUS_GROUPS,
  toggleItem,
} from '../../utils/listFilters';
import type { ListFilters, StatusGroup } from '../../utils/listFilters';
import { OptionFilter } from './OptionFilter';
import { PeriodFilter } from './PeriodFilter';

interface FilterChipsProps {
  filters: ListFilters;
  onChange: (changes: Partial<ListFilters>) => void;
}

export function FilterChips({
  filters,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { data: tags = [] } = useTags();
  const { data: members = [] } = useMembers();
  const statusOptions = (Object.keys(STATUS_GROUPS) as StatusGroup[]).map(
    value => ({ value, label: getStatusLabel(value) }),
  );
  const uploaderOptions = members.flatMap(({ userId, email, status }) =>
    userId !== null && status === 'active'
      ? [
          {
            value: userId,
            label: userId === user.id ? t('invoices.filters.you') : email,
          },
        ]
      : [],
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <PeriodFilter
        period={filters.period}
        onChange={period => onChange({ period })}
      />
      <OptionFilter
        title={t('invoices.filters.status')}
        anyLabel={t('invoices.filters.anyStatus')}
        options={statusOptions}
        value={filters.status}
        onChange={status => onChange({ status })}
      />
      {(uploaderOptions.length > 1 || filters.uploadedBy !== undefined) && (
        <OptionFilter
          title={t('invoices.filters.uploader')}
          anyLabel={t('invoices.filters.anyUploader')}
          options={uploaderOptions}
          value={filters.uploadedBy}
          onChange={uploadedBy => onChange({ uploadedBy })}
        />
      )}
      {tags.map(tag => (
        <Chip
          key={tag.id}
          role="checkbox"
          label={tag.name}
          dotColor={tag.color}
          isSelected={filters.tagIds.includes(tag.id)}
          onPress={() =>
            onChange({ tagIds: toggleItem(filters.tagIds, tag.id) })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
