import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../../../theme';

/** Sets the status bar's style only while its screen has the focus, since tabs stay mounted. */
export function FocusedStatusBar({
  isOverDarkColor,
}: {
  isOverDarkColor: boolean;
}): ReactElement | null {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? (
    <StatusBar
      barStyle={isDark || isOverDarkColor ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
