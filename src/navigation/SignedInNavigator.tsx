import type { ReactElement } from 'react';

import { CrewCorrectionScreen } from '../screens/approvals/crew/CrewCorrectionScreen';
import { PunchDetailScreen } from '../screens/approvals/punch/PunchDetailScreen';
import { PermissionsPrimerScreen } from '../screens/auth/PermissionsPrimerScreen';
import { SitesScreen } from '../screens/home/SitesScreen';
import { ApplyLeaveScreen } from '../screens/leave/ApplyLeaveScreen';
import { LeaveScreen } from '../screens/leave/LeaveScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ProxyPunchScreen } from '../screens/punch/ProxyPunchScreen';
import { PunchScreen } from '../screens/punch/PunchScreen';
import { CorrectionScreen } from '../screens/requests/correction/CorrectionScreen';
import { RequestDetailScreen } from '../screens/requests/detail/RequestDetailScreen';
import { OvertimeScreen } from '../screens/requests/overtime/OvertimeScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { FaceDataScreen } from '../screens/settings/FaceDataScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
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
      <Stack.Screen name="PunchDetail" component={PunchDetailScreen} />
      <Stack.Screen name="Leave" component={LeaveScreen} />
      <Stack.Screen name="ApplyLeave" component={ApplyLeaveScreen} />
      <Stack.Screen name="Requests" component={RequestsScreen} />
      <Stack.Screen name="Correction" component={CorrectionScreen} />
      <Stack.Screen name="Overtime" component={OvertimeScreen} />
      <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <Stack.Screen name="CrewCorrection" component={CrewCorrectionScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="AuditTrail" component={AuditTrailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="FaceData" component={FaceDataScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Group screenOptions={FLOW_OPTIONS}>
        <Stack.Screen
          name="PermissionsPrimer"
          component={PermissionsPrimerScreen}
        />
        <Stack.Screen name="Punch" component={PunchScreen} />
        <Stack.Screen name="ProxyPunch" component={ProxyPunchScreen} />
        <Stack.Screen name="EnrolFace" component={EnrolFaceScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
