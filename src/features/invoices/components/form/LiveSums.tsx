import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipGroup,
  StatusChip,
  Text,
  Touchable,
} from '../../../../shared/components/ui';
import { formatMoney, formatPlainNumber } from '../../../../shared/utils';
import { spacing } from '../../../../theme';
import type { FormValues } from '../../utils/formSchema';
import { readTypedAmounts } from '../../utils/formValues';
import { findSumMismatches, getSumChecks, isBalanced } from '../../utils/sums';
import type { InvoiceAmounts, SumCheck } from '../../utils/sums';
import { MismatchNotice } from '../MismatchNotice';

function useTypedAmounts(): InvoiceAmounts & { currency: string } {
  return useWatch({
    compute: (values: FormValues) => ({
      ...readTypedAmounts(values),
      currency: values.currency,
    }),
  });
}

/** Explains each mismatch as the user types, and offers the computed value for one tap. */
export function SumSuggestions(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<FormValues>();
  const amounts = useTypedAmounts();
  const { currency } = amounts;
  const missingTotal = getSumChecks(amounts).find(
    check => check.stated === null,
  );

  function renderSuggestion({ field, computed }: SumCheck): ReactElement {
    return (
      <ChipGroup>
        <Chip
          isAction
          label={t(`invoices.sums.use.${field}`, {
            amount: formatMoney(computed, currency),
          })}
          onPress={() =>
            setValue(field, formatPlainNumber(computed), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </ChipGroup>
    );
  }

  return (
    <>
      {missingTotal && renderSuggestion(missingTotal)}
      {findSumMismatches(amounts).map(mismatch => (
        <MismatchNotice
          key={mismatch.rule}
          mismatch={mismatch}
          currency={currency}
        >
          {renderSuggestion(mismatch)}
        </MismatchNotice>
      ))}
    </>
  );
}

/** One line above the Save button, in view whichever amount is being edited. */
export function SumStatus({
  onShowSuggestions,
}: {
  onShowSuggestions: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const amounts = useTypedAmounts();
  const [mismatch] = findSumMismatches(amounts);
  return (
    <View aria-live="polite" style={styles.status}>
      {mismatch && (
        <Touchable
          hitSlop={spacing.md}
          onPress={onShowSuggestions}
          style={styles.link}
        >
          <StatusChip
            tone="warning"
            icon="alert-outline"
            label={t('invoices.sums.offBy', {
              difference: formatMoney(mismatch.difference, amounts.currency),
            })}
          />
          <Text variant="captionStrong" color="accent">
            {t('invoices.sums.explain')}
          </Text>
        </Touchable>
      )}
      {isBalanced(amounts) && (
        <StatusChip
          tone="success"
          icon="check"
          label={t('invoices.details.addsUp')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  status: { alignItems: 'center' },
});
