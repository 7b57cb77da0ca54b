import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldName } from '../../../../services/api';
import { Icon, Text } from '../../../../shared/components/ui';
import { sizes, spacing } from '../../../../theme';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { formatField } from '../../utils/fields';
import { FieldTarget } from './FieldTarget';

interface FieldLineProps {
  details: InvoiceDetailsState;
  field: FieldName;
  /** Defaults to the field's name. */
  label?: string;
  /** Defaults to the field's formatted value. */
  value?: string;
  /** Follows the label. */
  badge?: ReactNode;
}

export function FieldLine({
  details,
  field,
  label,
  value,
  badge,
}: FieldLineProps): ReactElement {
  const { t } = useTranslation();
  const isDoubtful = details.doubts.some(doubt => doubt.field === field);
  const isTotal = field === 'total';
  const labelColor = isTotal ? 'text' : 'textSecondary';
  return (
    <FieldTarget details={details} field={field} style={styles.line}>
      <View style={styles.label}>
        {isDoubtful && (
          <Icon name="alert-outline" size={sizes.iconSmall} color="warning" />
        )}
        <Text
          variant={isTotal ? 'bodyStrong' : 'body'}
          color={isDoubtful ? 'warning' : labelColor}
        >
          {label ?? t(`common.fields.${field}`)}
        </Text>
        {badge}
      </View>
      <Text
        variant="bodyStrong"
        color={isDoubtful ? 'warning' : 'text'}
        align="right"
        isTabular={field !== 'invoiceNumber'}
        style={styles.value}
      >
        {value ?? formatField(details.draft, field)}
      </Text>
    </FieldTarget>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexGrow: 1, flexShrink: 1 },
});
