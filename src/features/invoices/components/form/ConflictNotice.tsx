import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components/ui';
import type { EditConflict } from '../../hooks/useInvoiceForm';
import { formatField } from '../../utils/fields';
import type { FormKey } from '../../utils/formValues';

export function ConflictNotice({
  before,
  after,
  changedKeys,
}: EditConflict): ReactElement {
  const { t } = useTranslation();

  function describeChange(key: FormKey): string {
    if (key === 'lineItems' || key === 'taxLines') {
      return t('invoices.form.listChanged', {
        field: t(
          key === 'lineItems'
            ? 'common.fields.lineItems'
            : 'invoices.form.taxLines',
        ),
      });
    }
    return t('invoices.form.change', {
      field: t(`common.fields.${key}`),
      before: formatField(before, key),
      after: formatField(after, key),
    });
  }

  return (
    <Notice
      tone="warning"
      icon="account-edit-outline"
      title={t('invoices.form.conflictTitle')}
      message={[
        ...changedKeys.map(describeChange),
        t('invoices.form.conflictMessage'),
      ].join('\n')}
    />
  );
}
