import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../../../i18n';
import { ThemeProvider } from '../../../theme';
import type { Appearance } from '../../../theme';
import { ConfirmProvider } from '../ui/ConfirmDialog';
import { ToastProvider } from '../ui/Toast';
import { ErrorBoundary } from './ErrorBoundary';

interface UiProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Everything that the shared components need. Providers that sheets use belong outside it. */
export function UiProvider({
  appearance,
  children,
}: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider appearance={appearance}>
          <ErrorBoundary>
            <ToastProvider>
              <ConfirmProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              </ConfirmProvider>
            </ToastProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
