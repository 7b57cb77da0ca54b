import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/ui';
import { formatMoney } from '../../../shared/utils';
import type { SumMismatch } from '../utils/sums';

interface MismatchNoticeProps {
  mismatch: SumMismatch;
  currency: string | null;
  children?: ReactNode;
}

export function MismatchNotice({
  mismatch,
  currency,
  children,
}: MismatchNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="calculator-variant-outline"
      title={t('invoices.sums.offBy', {
        difference: formatMoney(mismatch.difference, currency),
      })}
      message={t(`invoices.sums.${mismatch.rule}`, {
        computed: formatMoney(mismatch.computed, currency),
        stated: formatMoney(mismatch.stated, currency),
      })}
    >
      {children}
    </Notice>
  );
}
