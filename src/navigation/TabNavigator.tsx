import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useProfile';
import { useToday } from '../hooks/useToday';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TeamBoardScreen } from '../screens/team/board/TeamBoardScreen';
import { TimesheetScreen } from '../screens/timesheet/TimesheetScreen';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './tab-bar/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <PunchTabBar {...props} />}
    >
      <Tab.Screen
        name="HomeTab"
        component={HomeScreen}
        options={buildTabOptions(t('home.title'), House)}
      />
      {!role.isSupervisor && (
        <Tab.Group>
          <Tab.Screen
            name="TimesheetTab"
            component={TimesheetScreen}
            options={buildTabOptions(t('timesheet.title'), CalendarDays)}
          />
        </Tab.Group>
      )}
      {role.isSupervisor && (
        <Tab.Group>
          <Tab.Screen
            name="TeamTab"
            component={TeamBoardScreen}
            options={buildTabOptions(t('team.title'), Users)}
          />
        </Tab.Group>
      )}
    </Tab.Navigator>
  );
}

function PunchTabBar(props: BottomTabBarProps): ReactElement {
  const { liveDay } = useToday();
  return (
    <TabBar
      {...props}
      punchType={liveDay.openPair ? 'out' : 'in'}
      onPunchPress={() => props.navigation.navigate('Punch')}
    />
  );
}

function buildTabOptions(
  title: string,
  TabIcon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
  };
}
