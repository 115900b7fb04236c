import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PermissionName } from '../device/permissions';

/** The team member that a supervisor acts for. A route without one is about the signed-in user. */
export interface MemberReference {
  id: string;
  displayName: string;
}

export type TabParamList = {
  HomeTab: undefined;
  TimesheetTab: undefined;
  LeaveTab: undefined;
  RequestsTab: undefined;
  TeamTab: undefined;
  ApprovalsTab: undefined;
  ReportsTab: undefined;
};

/** Dates are `YYYY-MM-DD` in the company's timezone. */
export type RootStackParamList = {
  SignIn: undefined;
  PermissionsPrimer: { permissionNames: PermissionName[] };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Punch: undefined;
  Sites: undefined;
  Sync: undefined;

  Timesheet: undefined;
  DayDetail: { date: string; member?: MemberReference };
  PunchDetail: { punchId: string };

  Leave: undefined;
  ApplyLeave: { member?: MemberReference } | undefined;
  Requests: undefined;
  Correction: { date?: string; member?: MemberReference } | undefined;
  Overtime: { date?: string; member?: MemberReference } | undefined;
  RequestDetail: { requestId: string };

  MemberDetail: { memberId: string };
  AuditTrail: { member: MemberReference };
  ProxyPunch: { memberId: string } | undefined;
  EnrolFace: { memberId: string };
  CrewCorrection: undefined;

  Notifications: undefined;
  Settings: undefined;
  FaceData: undefined;
  ChangePassword: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
