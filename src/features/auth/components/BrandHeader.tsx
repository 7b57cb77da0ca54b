import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../../../shared/components/ui';
import { createStyles, radii, spacing } from '../../../theme';

const LOGO_SIZE = 56;
const COMPACT_WINDOW_HEIGHT = 700;

/** The compact form leaves room for the keyboard. A short window always gets it. */
export function BrandHeader({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View
      style={[
        styles.header,
        (isCompact || isShortWindow) && styles.compactHeader,
      ]}
    >
      <View
        style={[
          styles.brand,
          (isCompact || isShortWindow) && styles.compactBrand,
        ]}
      >
        <View style={styles.logo}>
          <Icon name="receipt-text-check-outline" size={32} color="header" />
        </View>
        <Text
          role="heading"
          variant="headline"
          color="onHeader"
          maxFontSizeMultiplier={1}
        >
          Tallyfold
        </Text>
      </View>
      {!isCompact && (
        <Text color="onHeaderSecondary" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: 2 * spacing.xxxl,
    paddingBottom: spacing.xxxl,
    backgroundColor: colors.header,
  },
  compactHeader: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  brand: { gap: spacing.xl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onHeader,
  },
  tagline: { fontSize: 17, lineHeight: 25 },
}));
