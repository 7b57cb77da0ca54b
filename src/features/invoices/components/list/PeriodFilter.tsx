import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  OptionRow,
  Sheet,
} from '../../../../shared/components/ui';
import type { DateRange } from '../../../../shared/utils';
import {
  getPeriodLabel,
  PERIOD_PRESETS,
  resolvePeriod,
} from '../../utils/listFilters';
import type { Period, PeriodPreset } from '../../utils/listFilters';
import { DateField } from '../DateField';
import { FieldRow } from '../FieldRow';

const PRESET_OPTIONS = [
  undefined,
  ...(Object.keys(PERIOD_PRESETS) as PeriodPreset[]),
];

interface PeriodFilterProps {
  period: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

export function PeriodFilter({
  period,
  onChange,
}: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'presets' | 'custom'>();
  const label = getPeriodLabel(period);
  const title = t('invoices.filters.period');

  function applyPeriod(newPeriod: Period | undefined): void {
    setStep(undefined);
    onChange(newPeriod);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('invoices.filters.chipLabel', {
          filter: title,
          value: label,
        })}
        trailingIcon="chevron-down"
        isSelected={period !== undefined}
        onPress={() => setStep('presets')}
      />
      <Sheet
        title={step === 'custom' ? t('invoices.periods.custom') : title}
        isOpen={step !== undefined}
        onClose={() => setStep(undefined)}
      >
        {step === 'custom' ? (
          <RangeEditor
            initialRange={resolvePeriod(period ?? 'thisMonth')}
            onApply={applyPeriod}
          />
        ) : (
          <View role="radiogroup">
            {PRESET_OPTIONS.map(preset => (
              <OptionRow
                key={preset ?? 'allTime'}
                role="radio"
                label={getPeriodLabel(preset)}
                isChecked={preset === period}
                onPress={() => applyPeriod(preset)}
              />
            ))}
            <OptionRow
              role="radio"
              label={t('invoices.periods.custom')}
              isChecked={typeof period === 'object'}
              onPress={() => setStep('custom')}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}

interface RangeEditorProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so that the range is never reversed. */
function RangeEditor({
  initialRange,
  onApply,
}: RangeEditorProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  return (
    <>
      <FieldRow>
        <DateField
          label={t('invoices.periods.from')}
          value={range.from}
          onChange={from =>
            setRange({ from, to: from > range.to ? from : range.to })
          }
        />
        <DateField
          label={t('invoices.periods.to')}
          value={range.to}
          onChange={to =>
            setRange({ from: to < range.from ? to : range.from, to })
          }
        />
      </FieldRow>
      <Button
        label={t('invoices.periods.apply')}
        onPress={() => onApply(range)}
      />
    </>
  );
}
