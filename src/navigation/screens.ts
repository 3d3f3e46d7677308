import AnalyticsScreen from '@screens/Analytics/AnalyticsScreen';
import BenchmarksScreen from '@screens/Benchmarks/BenchmarksScreen';
import CaseDetailScreen from '@screens/CaseDetail/CaseDetailScreen';
import CaseHistoryScreen from '@screens/CaseHistory/CaseHistoryScreen';
import CheckInScreen from '@screens/CheckIn/CheckInScreen';
import CoverScreen from '@screens/Cover/CoverScreen';
import FacilityScreen from '@screens/Facility/FacilityScreen';
import FillRolesScreen from '@screens/FillRoles/FillRolesScreen';
import ImportScreen from '@screens/Import/ImportScreen';
import LiveWorkflowScreen from '@screens/LiveWorkflow/LiveWorkflowScreen';
import MemberScreen from '@screens/Member/MemberScreen';
import MoveListScreen from '@screens/MoveList/MoveListScreen';
import NewTemplateScreen from '@screens/NewTemplate/NewTemplateScreen';
import NoticesScreen from '@screens/Notices/NoticesScreen';
import PasswordResetScreen from '@screens/PasswordReset/PasswordResetScreen';
import PatientScreen from '@screens/Patient/PatientScreen';
import PatientsScreen from '@screens/Patients/PatientsScreen';
import RoomTeamScreen from '@screens/RoomTeam/RoomTeamScreen';
import ScheduleScreen from '@screens/Schedule/ScheduleScreen';
import SettingsScreen from '@screens/Settings/SettingsScreen';
import SetupScreen from '@screens/Setup/SetupScreen';
import SignInScreen from '@screens/SignIn/SignInScreen';
import SignUpScreen from '@screens/SignUp/SignUpScreen';
import StaffScreen from '@screens/Staff/StaffScreen';
import TemplateEditorScreen from '@screens/TemplateEditor/TemplateEditorScreen';
import TemplatesScreen from '@screens/Templates/TemplatesScreen';
import TextSettingsScreen from '@screens/TextSettings/TextSettingsScreen';
import TodayScreen from '@screens/Today/TodayScreen';
import {APP_PATHS, AUTH_PATHS} from './screenPaths';

export const AUTH_SCREENS = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  PasswordReset: PasswordResetScreen,
} satisfies Record<keyof typeof AUTH_PATHS, unknown>;

/** Every section's stack has all of these, so any screen can open any other without leaving its section. */
export const APP_SCREENS = {
  Today: TodayScreen,
  Schedule: ScheduleScreen,
  CheckIn: CheckInScreen,
  Patients: PatientsScreen,
  Staff: StaffScreen,
  Templates: TemplatesScreen,
  Analytics: AnalyticsScreen,
  Benchmarks: BenchmarksScreen,
  Settings: SettingsScreen,
  CaseDetail: CaseDetailScreen,
  CaseHistory: CaseHistoryScreen,
  Setup: SetupScreen,
  LiveWorkflow: LiveWorkflowScreen,
  FillRoles: FillRolesScreen,
  RoomTeam: RoomTeamScreen,
  MoveList: MoveListScreen,
  Import: ImportScreen,
  Patient: PatientScreen,
  Member: MemberScreen,
  Cover: CoverScreen,
  NewTemplate: NewTemplateScreen,
  TemplateEditor: TemplateEditorScreen,
  Notices: NoticesScreen,
  Facility: FacilityScreen,
  TextSettings: TextSettingsScreen,
} satisfies Record<keyof typeof APP_PATHS, unknown>;

/** Each screen declares its own parameters, in its props. */
type ParamListOf<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends (props: infer Props) => unknown
    ? Props extends {route: {params: infer Params}}
      ? Params
      : undefined
    : never;
};

type AppParamList = ParamListOf<typeof APP_SCREENS & typeof AUTH_SCREENS>;

// Types `useNavigation()` everywhere, without the feature modules importing the navigator.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
