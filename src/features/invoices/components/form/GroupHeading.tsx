import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../../shared/components/ui';
import { spacing } from '../../../../theme';

interface GroupHeadingProps {
  title: string;
  onRemove: () => void;
}

/** Names one line of the form and removes it. */
export function GroupHeading({
  title,
  onRemove,
}: GroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="textSecondary"
        accessibilityLabel={t('invoices.form.remove', { name: title })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
});
