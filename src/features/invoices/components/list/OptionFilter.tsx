import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, OptionRow, Sheet } from '../../../../shared/components/ui';
import type { SelectOption } from '../../../../shared/components/ui';

interface OptionFilterProps<Value extends string> {
  title: string;
  /** Labels the option that removes the filter. */
  anyLabel: string;
  options: SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet with a single choice. */
export function OptionFilter<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={t('invoices.filters.chipLabel', {
          filter: title,
          value: selectedLabel ?? anyLabel,
        })}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {[{ label: anyLabel, value: undefined }, ...options].map(option => (
            <OptionRow
              key={option.label}
              role="radio"
              label={option.label}
              isChecked={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
