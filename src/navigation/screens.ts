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

export const AUTH_SCREENS = {
  SignIn: {component: SignInScreen, path: 'sign-in'},
  SignUp: {component: SignUpScreen, path: 'sign-up'},
  PasswordReset: {component: PasswordResetScreen, path: 'password-reset'},
};

/** Every section's stack has all of these, so any screen can open any other without leaving its section. */
export const APP_SCREENS = {
  Today: {component: TodayScreen, path: 'today'},
  Schedule: {component: ScheduleScreen, path: 'schedule'},
  CheckIn: {component: CheckInScreen, path: 'check-in'},
  Patients: {component: PatientsScreen, path: 'patients'},
  Staff: {component: StaffScreen, path: 'staff'},
  Templates: {component: TemplatesScreen, path: 'templates'},
  Analytics: {component: AnalyticsScreen, path: 'analytics'},
  Benchmarks: {component: BenchmarksScreen, path: 'benchmarks'},
  Settings: {component: SettingsScreen, path: 'settings'},
  CaseDetail: {component: CaseDetailScreen, path: 'case/:caseId'},
  CaseHistory: {component: CaseHistoryScreen, path: 'case/:caseId/history'},
  Setup: {component: SetupScreen, path: 'case/:caseId/set-up'},
  LiveWorkflow: {component: LiveWorkflowScreen, path: 'case/:caseId/live'},
  FillRoles: {component: FillRolesScreen, path: 'fill-roles/:date'},
  RoomTeam: {component: RoomTeamScreen, path: 'room-team/:date'},
  MoveList: {component: MoveListScreen, path: 'move-list/:date'},
  Import: {component: ImportScreen, path: 'import/:date'},
  Patient: {component: PatientScreen, path: 'patient/:patientId'},
  Member: {component: MemberScreen, path: 'member/:memberId'},
  Cover: {component: CoverScreen, path: 'member/:memberId/cover'},
  NewTemplate: {component: NewTemplateScreen, path: 'new-template'},
  TemplateEditor: {
    component: TemplateEditorScreen,
    path: 'template/:templateId',
  },
  Notices: {component: NoticesScreen, path: 'notices'},
  Facility: {component: FacilityScreen, path: 'facility'},
  TextSettings: {component: TextSettingsScreen, path: 'message-templates'},
};

/** Each screen declares its own parameters, in its props. */
type ParamListOf<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends {
    component: (props: infer Props) => unknown;
  }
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
