import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../../i18n';
import { Chip, ChipGroup, Notice } from '../../../../shared/components/ui';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import type { FieldDoubt } from '../../utils/doubts';
import { formatFieldValue, isDateField } from '../../utils/fields';

function getQuestion({
  field,
  value,
  options,
  printedText,
}: FieldDoubt): string {
  if (value === null) {
    return i18n.t(`invoices.doubts.missing.${field}`);
  }
  if (
    isDateField(field) &&
    printedText !== null &&
    options.slice(1).includes(swapDayAndMonth(value))
  ) {
    return i18n.t('invoices.doubts.whichDate', { text: printedText });
  }
  return i18n.t(`invoices.doubts.question.${field}`);
}

function swapDayAndMonth(date: string): string {
  const [year, month, day] = date.split('-');
  return [year, day, month].join('-');
}

interface DoubtNoticeProps {
  details: InvoiceDetailsState;
  doubt: FieldDoubt;
}

/** Asks about one field and offers its possible values as one-tap answers. */
export function DoubtNotice({
  details,
  doubt,
}: DoubtNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { draft } = details;
  const { field, options } = doubt;
  const isAssumed = field === 'currency' && draft.isCurrencyAssumed;
  return (
    <Notice
      tone="warning"
      title={getQuestion(doubt)}
      message={isAssumed ? t('invoices.doubts.assumedCurrency') : undefined}
    >
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={formatFieldValue(field, option, draft.currency)}
            isSelected={option === draft[field]}
            onPress={() => details.chooseValue(field, option)}
          />
        ))}
        <Chip
          isAction
          icon="pencil-outline"
          label={t(
            options.length > 0
              ? 'invoices.doubts.other'
              : 'invoices.doubts.enter',
          )}
          accessibilityLabel={t('invoices.doubts.editField', {
            field: t(`common.fields.${field}`),
          })}
          onPress={() => details.openEditor(field)}
        />
      </ChipGroup>
    </Notice>
  );
}
