import { differenceInHours } from 'date-fns/differenceInHours';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletedInvoice } from '../../../../services/api';
import { Button, Row, RowGroup } from '../../../../shared/components/ui';
import { joinDetails } from '../../../../shared/utils';
import { useRestoreWithToast } from '../../hooks/useInvoiceDeletion';
import { formatField, getInvoiceTitle } from '../../utils/fields';

export function DeletedInvoiceRow({
  invoice,
  purgesAt,
}: DeletedInvoice): ReactElement {
  const { t } = useTranslation();
  const restoreInvoices = useRestoreWithToast();
  const [isRestoring, setIsRestoring] = useState(false);
  const title = getInvoiceTitle(invoice);
  const hourCount = differenceInHours(purgesAt, new Date());
  const timeLeft =
    hourCount > 0
      ? t('invoices.deleted.hoursLeft', { count: hourCount })
      : t('invoices.deleted.minutesLeft');

  async function restoreInvoice(): Promise<void> {
    setIsRestoring(true);
    await restoreInvoices([invoice.id]);
    setIsRestoring(false);
  }

  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={joinDetails([
          invoice.total !== null && formatField(invoice, 'total'),
          timeLeft,
        ])}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('invoices.deleted.restore')}
            accessibilityLabel={t('invoices.deleted.restoreNamed', {
              name: title,
            })}
            isDisabled={isRestoring}
            onPress={restoreInvoice}
          />
        }
      />
    </RowGroup>
  );
}
