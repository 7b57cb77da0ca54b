import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../../theme';

interface ColorDotProps {
  /** A hex color, such as a tag's. */
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 8 }: ColorDotProps): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: color,
      }}
    />
  );
}
