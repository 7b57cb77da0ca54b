import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../../../shared/components/ui';

interface SearchBoxProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({
  text,
  onChangeText,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('invoices.list.search')}
      isLabelHidden
      icon="magnify"
      placeholder={t('invoices.list.searchPlaceholder')}
      value={text}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textSecondary"
            accessibilityLabel={t('invoices.list.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
