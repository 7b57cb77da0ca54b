import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/components/ui';

export function OriginalButton({
  invoiceId,
}: {
  invoiceId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="file-eye-outline"
      accessibilityLabel={t('invoices.original.open')}
      onPress={() => navigation.navigate('InvoiceOriginal', { invoiceId })}
    />
  );
}
