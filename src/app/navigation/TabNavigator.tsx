import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DashboardScreen } from '../../features/dashboard';
import { SettingsScreen } from '../../features/settings';
import { useShareIntakeNavigation } from '../../features/upload';
import type { RootScreenProps, TabParamList } from '../../shared/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator({
  navigation,
}: RootScreenProps<'Tabs'>): ReactElement {
  useShareIntakeNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen
        name="Add"
        listeners={{
          tabPress: event => {
            event.preventDefault();
            navigation.navigate('Upload');
          },
        }}
      >
        {() => null}
      </Tab.Screen>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
