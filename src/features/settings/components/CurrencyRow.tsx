import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../services/data';
import { Row, Select } from '../../../shared/components/ui';
import { getCurrencyOptions } from '../../../shared/utils';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const { defaultCurrency, setDefaultCurrency } = usePreferences();
  const label = t('settings.defaultCurrency');
  return (
    <Select
      label={label}
      options={getCurrencyOptions(defaultCurrency)}
      value={defaultCurrency}
      onChange={setDefaultCurrency}
    >
      <Row icon="cash" title={label} value={defaultCurrency} hasChevron />
    </Select>
  );
}
