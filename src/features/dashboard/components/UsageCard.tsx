import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getRemainingParseCount,
  getUsedParseCount,
} from '../../../services/api';
import { useUsage } from '../../../services/data';
import { Button, ProgressBar, Text } from '../../../shared/components/ui';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { useUpgradeSheet } from '../../billing';

export function UsageCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUpgradeSheet } = useUpgradeSheet();
  const { data: usage } = useUsage();
  if (!usage) {
    return null;
  }
  const usedCount = getUsedParseCount(usage);
  const label = t('dashboard.parsesUsed', {
    used: usedCount,
    limit: usage.parseLimit,
  });
  return (
    <View style={styles.card}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <ProgressBar
        fraction={usedCount / usage.parseLimit}
        tone={getRemainingParseCount(usage) === 0 ? 'warning' : 'accent'}
        accessibilityLabel={label}
        style={styles.bar}
      />
      {usage.plan === 'free' && (
        <Button
          variant="plain"
          isCompact
          label={t('dashboard.upgrade')}
          onPress={openUpgradeSheet}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  bar: { flex: 1, minWidth: spacing.xxxl },
  button: { marginHorizontal: -spacing.md },
}));
