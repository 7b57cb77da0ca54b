import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../../shared/components/ui';
import { formatPlainNumber } from '../../../../shared/utils';
import type { FormValues } from '../../utils/formSchema';
import { sumTaxLines } from '../../utils/formValues';
import { FieldRow } from '../FieldRow';
import { NumberField } from './FormField';
import { GroupHeading } from './GroupHeading';

/** One tax amount, or one line per rate, in which case the tax is their sum. */
export function TaxFields(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<FormValues>();
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray<FormValues, 'taxLines'>({ name: 'taxLines' });

  function addLine(): void {
    const isFirst = lines.length === 0;
    append({
      rate: '',
      netAmount: isFirst ? getValues('subtotal') : '',
      taxAmount: isFirst ? getValues('tax') : '',
    });
    // The hidden field must not hold invalid text, whose error nobody could see.
    setValue('tax', formatPlainNumber(sumTaxLines(getValues('taxLines'))));
  }

  function removeLine(index: number): void {
    setValue('tax', formatPlainNumber(sumTaxLines(getValues('taxLines'))));
    remove(index);
  }

  return (
    <>
      {lines.length === 0 && (
        <NumberField name="tax" label={t('common.fields.tax')} />
      )}
      {lines.map((line, index) => {
        const title = t('invoices.form.taxLine', { number: index + 1 });
        return (
          <Fragment key={line.id}>
            <GroupHeading title={title} onRemove={() => removeLine(index)} />
            <FieldRow minFieldWidth={96}>
              <NumberField
                name={`taxLines.${index}.rate`}
                label={t('invoices.form.rate')}
                groupLabel={title}
              />
              <NumberField
                name={`taxLines.${index}.netAmount`}
                label={t('invoices.form.netAmount')}
                groupLabel={title}
              />
              <NumberField
                name={`taxLines.${index}.taxAmount`}
                label={t('invoices.form.taxAmount')}
                groupLabel={title}
              />
            </FieldRow>
          </Fragment>
        );
      })}
      <ChipGroup>
        <Chip
          isAction
          icon="plus"
          label={t('invoices.form.addTaxLine')}
          onPress={addLine}
        />
      </ChipGroup>
    </>
  );
}
