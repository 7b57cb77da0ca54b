import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={sizes.iconSmall} color="info" />
      <Text variant="captionStrong" color="info" style={styles.message}>
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.infoTint,
  },
  message: { flex: 1 },
}));
