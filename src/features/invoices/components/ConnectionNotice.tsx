import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../services/data';
import { OfflineBanner } from '../../../shared/components/ui';
import { spacing } from '../../../theme';

/** The offline banner with a pinned header's margins; nothing while online. */
export function ConnectionNotice(): ReactElement | null {
  return useIsOnline() ? null : (
    <View style={styles.margins}>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
