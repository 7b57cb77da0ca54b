import { useState } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LineItem } from '../../../../services/api';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
} from '../../../../shared/components/ui';
import { formatPlainNumber } from '../../../../shared/utils';
import { parseAmount } from '../../utils/formSchema';
import type { FormValues } from '../../utils/formSchema';
import { multiplyLine } from '../../utils/formValues';
import { FieldRow } from '../FieldRow';
import { FormField, NumberField } from './FormField';
import { GroupHeading } from './GroupHeading';

/** Each line mounts four text inputs, so a long invoice opens with only this many. */
const COLLAPSED_LINE_COUNT = 15;

export function LineItemFields(): ReactElement {
  const { t } = useTranslation();
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray<FormValues, 'lineItems'>({ name: 'lineItems' });

  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded
    ? lines
    : lines.slice(0, COLLAPSED_LINE_COUNT);

  function addLine(kind: LineItem['kind']): void {
    setIsExpanded(true);
    append(
      { kind, description: '', quantity: '', unitPrice: '', amount: '' },
      { focusName: `lineItems.${lines.length}.description` },
    );
  }

  return (
    <>
      {visibleLines.map((line, index) => (
        <LineCard
          key={line.id}
          index={index}
          kind={line.kind}
          onRemove={() => remove(index)}
        />
      ))}
      {visibleLines.length < lines.length && (
        <Button
          variant="secondary"
          label={t('invoices.details.showAllLines', { count: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ChipGroup>
        <Chip
          isAction
          icon="plus"
          label={t('invoices.form.addItem')}
          onPress={() => addLine('item')}
        />
        <Chip
          isAction
          icon="plus"
          label={t('invoices.form.addAdjustment')}
          onPress={() => addLine('adjustment')}
        />
      </ChipGroup>
    </>
  );
}

interface LineCardProps {
  index: number;
  kind: LineItem['kind'];
  onRemove: () => void;
}

function LineCard({ index, kind, onRemove }: LineCardProps): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<FormValues>();
  const path = `lineItems.${index}` as const;
  const title = t(`invoices.form.${kind}`, { number: index + 1 });

  /** The amount follows quantity and price only while it is empty or equals their product. */
  function updateAmount(
    change: { quantity: string } | { unitPrice: string },
  ): void {
    const line = getValues(path);
    if (line.amount === '' || parseAmount(line.amount) === multiplyLine(line)) {
      const product = multiplyLine({ ...line, ...change });
      setValue(`${path}.amount`, formatPlainNumber(product ?? ''), {
        shouldDirty: true,
        shouldValidate: product !== null,
      });
    }
  }

  const amountField = (
    <NumberField
      name={`${path}.amount`}
      label={t('invoices.form.amount')}
      groupLabel={title}
    />
  );
  return (
    <Card>
      <GroupHeading title={title} onRemove={onRemove} />
      <FormField
        name={`${path}.description`}
        label={t('invoices.form.description')}
        groupLabel={title}
      />
      {kind === 'adjustment' ? (
        amountField
      ) : (
        <FieldRow minFieldWidth={96}>
          <NumberField
            name={`${path}.quantity`}
            label={t('invoices.form.quantity')}
            groupLabel={title}
            onChangeText={quantity => updateAmount({ quantity })}
          />
          <NumberField
            name={`${path}.unitPrice`}
            label={t('invoices.form.unitPrice')}
            groupLabel={title}
            onChangeText={unitPrice => updateAmount({ unitPrice })}
          />
          {amountField}
        </FieldRow>
      )}
    </Card>
  );
}
