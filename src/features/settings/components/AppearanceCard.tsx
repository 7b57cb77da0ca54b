import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../../services/data';
import { Card, SegmentedControl } from '../../../shared/components/ui';
import { spacing } from '../../../theme';

const APPEARANCES = ['light', 'dark', 'system'] as const;

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const { appearance, setAppearance } = usePreferences();
  return (
    <Card style={styles.card}>
      <SegmentedControl
        accessibilityLabel={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
