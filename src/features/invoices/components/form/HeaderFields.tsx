import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Select } from '../../../../shared/components/ui';
import { getCurrencyOptions } from '../../../../shared/utils';
import type { FormValues } from '../../utils/formSchema';
import { DateField } from '../DateField';
import { FieldRow } from '../FieldRow';
import { FormField } from './FormField';

const DATE_FIELDS = ['invoiceDate', 'dueDate'] as const;

export function HeaderFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField
        name="vendorName"
        label={t('common.fields.vendorName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow minFieldWidth={120}>
        <FormField
          name="invoiceNumber"
          label={t('common.fields.invoiceNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Controller<FormValues, 'currency'>
          name="currency"
          render={({ field }) => (
            <Select
              label={t('common.fields.currency')}
              options={getCurrencyOptions(field.value)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      <FieldRow minFieldWidth={150}>
        {DATE_FIELDS.map(name => (
          <Controller<FormValues, typeof name>
            key={name}
            name={name}
            render={({ field }) => (
              <DateField
                label={t(`common.fields.${name}`)}
                value={field.value}
                onChange={field.onChange}
                onClear={() => field.onChange(null)}
              />
            )}
          />
        ))}
      </FieldRow>
    </Card>
  );
}
