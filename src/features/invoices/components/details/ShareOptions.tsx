import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { translateError } from '../../../../i18n';
import type { Invoice } from '../../../../services/api';
import {
  Avatar,
  Notice,
  Row,
  SheetRows,
} from '../../../../shared/components/ui';
import type { IconName } from '../../../../shared/components/ui';
import { useTheme } from '../../../../theme';
import { useInvoiceSharing } from '../../hooks/useInvoiceSharing';
import type { ShareFormat } from '../../hooks/useInvoiceSharing';
import { hasFields } from '../../utils/fields';

interface ShareOptionsProps {
  invoice: Invoice;
  onShared: () => void;
}

export function ShareOptions({
  invoice,
  onShared,
}: ShareOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sharing = useInvoiceSharing(invoice, onShared);

  function renderOption(
    format: ShareFormat,
    icon: IconName,
    subtitle: string,
  ): ReactElement {
    return (
      <Row
        leading={<Avatar icon={icon} />}
        title={t(`invoices.share.${format}`)}
        subtitle={subtitle}
        trailing={
          sharing.isPending && sharing.variables === format ? (
            <ActivityIndicator color={colors.accent} />
          ) : undefined
        }
        isDisabled={sharing.isPending}
        onPress={() => sharing.mutate(format)}
      />
    );
  }

  return (
    <>
      <SheetRows>
        {renderOption('original', 'file-document-outline', invoice.fileName)}
        {hasFields(invoice) &&
          renderOption('csv', 'table', t('invoices.share.csvHint'))}
        {hasFields(invoice) &&
          renderOption('text', 'text', t('invoices.share.textHint'))}
      </SheetRows>
      {sharing.error && (
        <Notice tone="error" message={translateError(sharing.error)} />
      )}
    </>
  );
}
