import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { ROUTES } from './routes';
import { TabBar, useTabBarInset } from './TabBar';
import { TabBarInsetContext } from '../components/Screen';
import { buildMenu } from '../config/menu';
import { selectMembership } from '../store/selectors';

const Tabs = createBottomTabNavigator();

/** Holds every section that the member may open. Those without a tab are reached through More. */
export function TabNavigator() {
  const menu = buildMenu(useSelector(selectMembership));
  const routeNames = [
    ...(menu.isStaff ? ['Dashboard'] : []),
    ...menu.sections.map((section) => section.route),
    'More',
  ];

  return (
    <TabBarInsetContext value={useTabBarInset()}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} menu={menu} />}
      >
        {routeNames.map((name) => (
          <Tabs.Screen key={name} name={name} component={ROUTES[name]} />
        ))}
      </Tabs.Navigator>
    </TabBarInsetContext>
  );
}
