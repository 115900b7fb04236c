import type { ReactElement } from 'react';

import { SitesScreen } from '../screens/home/SitesScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ProxyPunchScreen } from '../screens/punch/ProxyPunchScreen';
import { PunchScreen } from '../screens/punch/PunchScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { AuditTrailScreen } from '../screens/team/audit/AuditTrailScreen';
import { EnrolFaceScreen } from '../screens/team/enrol/EnrolFaceScreen';
import { MemberDetailScreen } from '../screens/team/member/MemberDetailScreen';
import { DayDetailScreen } from '../screens/timesheet/DayDetailScreen';
import { TimesheetScreen } from '../screens/timesheet/TimesheetScreen';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

// Not a native modal, which on iOS would cover toasts and present every later screen as a modal.
const FLOW_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

export function SignedInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Sites" component={SitesScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Timesheet" component={TimesheetScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="AuditTrail" component={AuditTrailScreen} />
      <Stack.Group screenOptions={FLOW_OPTIONS}>
        <Stack.Screen name="Punch" component={PunchScreen} />
        <Stack.Screen name="ProxyPunch" component={ProxyPunchScreen} />
        <Stack.Screen name="EnrolFace" component={EnrolFaceScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
