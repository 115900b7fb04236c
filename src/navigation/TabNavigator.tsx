import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFallbackPolling } from '../hooks/useFallbackPolling';
import { useProfile } from '../hooks/useProfile';
import { useToday } from '../hooks/useToday';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LeaveScreen } from '../screens/leave/LeaveScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { TeamBoardScreen } from '../screens/team/board/TeamBoardScreen';
import { TimesheetScreen } from '../screens/timesheet/TimesheetScreen';
import { useGetApprovalCountsQuery } from '../store/endpoints/approvals';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './tab-bar/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { data: approvalCounts } = useGetApprovalCountsQuery(undefined, {
    ...useFallbackPolling(),
    skip: !role.isSupervisor,
  });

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
          <Tab.Screen
            name="LeaveTab"
            component={LeaveScreen}
            options={buildTabOptions(t('leave.title'), TreePalm)}
          />
          <Tab.Screen
            name="RequestsTab"
            component={RequestsScreen}
            options={buildTabOptions(t('requests.title'), FilePenLine)}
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
          <Tab.Screen
            name="ApprovalsTab"
            component={ApprovalsScreen}
            options={{
              ...buildTabOptions(t('approvals.title'), Inbox),
              tabBarBadge: approvalCounts?.total,
            }}
          />
          <Tab.Screen
            name="ReportsTab"
            component={ReportsScreen}
            options={buildTabOptions(t('reports.title'), ChartColumn)}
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
