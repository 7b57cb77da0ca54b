import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';
import type { Tone } from '../../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Controls under the text, such as chips or buttons. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={tone} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text
              variant={title === undefined ? 'body' : 'caption'}
              color={tone}
            >
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card },
  heading: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
