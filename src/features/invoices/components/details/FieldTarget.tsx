import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FieldName } from '../../../../services/api';
import { Touchable } from '../../../../shared/components/ui';
import { createStyles } from '../../../../theme';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { findEvidence, formatField } from '../../utils/fields';

interface FieldTargetProps {
  details: InvoiceDetailsState;
  field: FieldName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a field tappable if the parser knows where on the page it was read. */
export function FieldTarget({
  details,
  field,
  style,
  children,
}: FieldTargetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft, highlightedField, toggleHighlight } = details;
  const label = `${t(`common.fields.${field}`)}, ${formatField(draft, field)}`;
  if (!findEvidence(draft, field)?.location) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('invoices.details.showOnPage')}
      onPress={() => toggleHighlight(field)}
      style={[style, highlightedField === field && styles.highlighted]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.warningTint },
}));
