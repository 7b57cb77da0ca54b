import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DashboardScreen } from '../../features/dashboard';
import { InvoiceListScreen } from '../../features/invoices';
import { ReviewQueueScreen } from '../../features/review';
import { SettingsScreen } from '../../features/settings';
import { useShareIntakeNavigation } from '../../features/upload';
import { useReviewCount } from '../../services/data';
import type { RootScreenProps, TabParamList } from '../../shared/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): number | string | undefined {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count || undefined;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator({
  navigation,
}: RootScreenProps<'Tabs'>): ReactElement {
  useShareIntakeNavigation();
  const reviewCount = useReviewCount();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Invoices" component={InvoiceListScreen} />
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
      <Tab.Screen
        name="Review"
        component={ReviewQueueScreen}
        options={{ tabBarBadge: formatBadge(reviewCount) }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
