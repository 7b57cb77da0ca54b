import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../shared/components/ui';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { FieldLine } from './FieldLine';

export function FieldsCard({
  details,
}: {
  details: InvoiceDetailsState;
}): ReactElement {
  const { t } = useTranslation();
  const { currency, isCurrencyAssumed } = details.draft;
  return (
    <RowGroup>
      <FieldLine details={details} field="invoiceNumber" />
      <FieldLine details={details} field="invoiceDate" />
      <FieldLine details={details} field="dueDate" />
      <FieldLine
        details={details}
        field="currency"
        value={
          isCurrencyAssumed
            ? t('invoices.details.assumed', { currency })
            : undefined
        }
      />
    </RowGroup>
  );
}
