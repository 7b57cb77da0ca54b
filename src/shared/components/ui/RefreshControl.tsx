import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../../../theme';

/** Pull to refresh in the theme's colors. Android passes the list itself as `children`. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
