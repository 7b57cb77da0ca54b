import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';
import { App } from '../App';
import { AppProviders } from '../src/app/providers/AppProviders';
import { useIsSignedIn } from '../src/services/data';
import { testConfig, type TestEnvironment } from './testRuntime';

const Stack = createNativeStackNavigator();

function waitForStartup() {
  return waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/** Launches the whole app. A signed-in environment opens on the dashboard. */
export async function renderApp({ services }: TestEnvironment) {
  render(<App services={services} config={testConfig} />);
  await waitForStartup();
}

/**
 * Renders `component` alone, in a signed-in environment. Returns the actions
 * with which it tried to navigate to other screens.
 */
export async function renderScreen(
  { services }: TestEnvironment,
  component: ComponentType<any>,
  params?: object,
) {
  const navigationActions: { type: string; payload?: object }[] = [];

  function TestNavigator() {
    if (!useIsSignedIn()) {
      return <Text>Signed out</Text>;
    }
    return (
      <NavigationContainer
        onUnhandledAction={action => navigationActions.push(action)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={component}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  render(
    <AppProviders services={services} config={testConfig}>
      <TestNavigator />
    </AppProviders>,
  );
  await waitForStartup();
  return navigationActions;
}
