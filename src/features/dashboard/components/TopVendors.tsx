import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VendorTotal } from '../../../services/data';
import { Card, ProgressBar, Text } from '../../../shared/components/ui';
import { formatMoney } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { getProportion } from '../utils/proportion';

const BAR_HEIGHT = 3;

/** `vendors` is sorted by total, largest first. */
export function TopVendors({
  vendors,
}: {
  vendors: VendorTotal[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t('dashboard.topVendors')}
      </Text>
      {vendors.map(({ vendorKey, vendorName, total, currency }) => (
        <View key={vendorKey} accessible style={styles.vendor}>
          <View style={styles.texts}>
            <Text numberOfLines={1} style={styles.name}>
              {vendorName}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {formatMoney(total, currency)}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressBar
              fraction={getProportion(total, vendors[0].total)}
              height={BAR_HEIGHT}
              accessibilityLabel={vendorName}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  vendor: { gap: spacing.xs },
  texts: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
