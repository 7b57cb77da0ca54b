import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { SignInScreen } from '../../features/auth';
import {
  InvoiceDetailsScreen,
  InvoiceEditScreen,
  InvoiceOriginalScreen,
  RecentlyDeletedScreen,
} from '../../features/invoices';
import { DuplicateReviewScreen } from '../../features/review';
import { DeleteAccountScreen } from '../../features/settings';
import { TagsScreen } from '../../features/tags';
import {
  CameraScreen,
  ProcessingScreen,
  ShareIntakeScreen,
  SuccessScreen,
  UploadScreen,
} from '../../features/upload';
import { WorkspaceScreen } from '../../features/workspaces';
import type { RootStackParamList } from '../../shared/navigation';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootNavigatorProps {
  isSignedIn: boolean;
  /** Components that need the navigation context but belong to no screen. */
  children?: ReactNode;
}

// No screen uses `presentation: 'modal'`: on iOS it would cover the sheets and toasts.
export function RootNavigator({
  isSignedIn,
  children,
}: RootNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen name="Upload" component={UploadScreen} />
              <Stack.Screen name="Camera" component={CameraScreen} />
              <Stack.Screen name="ShareIntake" component={ShareIntakeScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ animation: 'fade' }}>
              <Stack.Screen name="Processing" component={ProcessingScreen} />
              <Stack.Screen name="Success" component={SuccessScreen} />
            </Stack.Group>
            <Stack.Screen
              name="InvoiceDetails"
              component={InvoiceDetailsScreen}
            />
            <Stack.Screen
              name="InvoiceEdit"
              component={InvoiceEditScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen
              name="InvoiceOriginal"
              component={InvoiceOriginalScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen
              name="RecentlyDeleted"
              component={RecentlyDeletedScreen}
            />
            <Stack.Screen
              name="DuplicateReview"
              component={DuplicateReviewScreen}
            />
            <Stack.Screen name="Workspace" component={WorkspaceScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
