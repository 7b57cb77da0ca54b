import { createContext, useContext, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import {
  Appearance as NativeAppearance,
  Platform,
  useColorScheme,
} from 'react-native';
import { darkColors, lightColors } from './colors';
import type { Colors } from './colors';

export type Appearance = 'light' | 'dark' | 'system';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Native pickers, keyboards and share sheets follow the app's choice too.
  useEffect(() => {
    if (Platform.OS === 'ios' || Platform.OS === 'android') {
      NativeAppearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    }
  }, [appearance]);

  return (
    <ThemeContext.Provider value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
