import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../../../theme';
import type { Tone } from '../../../theme';
import { getInitials } from '../../utils';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

type AvatarProps = ({ name: string } | { icon: IconName }) & {
  tone?: Tone;
  size?: number;
  isRound?: boolean;
};

/** A tinted tile with an icon or the initials of `name`. */
export function Avatar({
  tone = 'accent',
  size = sizes.avatar,
  isRound = false,
  ...content
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.52)} color={tone} />
      ) : (
        <Text variant="bodyStrong" color={tone} allowFontScaling={false}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  round: { borderRadius: radii.pill },
});
