import { MODERATORS } from '@relief/domain/moderation/subject';
import { PLACE_KEEPERS } from '@relief/domain/places/place';
import { SUPPLIERS } from '@relief/domain/supplies/shipment';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';

import type { ScreenTable } from './screenEntry';

/** Every screen of the app. Bars and the menu list their links in this order. */
export const screenTable: ScreenTable = {
  Map: {
    path: 'map',
    load: () => import('../features/map/MapScreen'),
    link: { icon: Map, label: 'nav.map', tab: 'everyone', side: true },
  },
  List: {
    path: 'list',
    load: () => import('../features/map/ListScreen'),
    link: { icon: List, label: 'nav.list', tab: 'everyone' },
    preload: true,
  },
  Respond: {
    path: 'respond',
    load: () => import('../features/responders/RespondScreen'),
    access: ['responder'],
    link: { icon: HandHelping, label: 'nav.respond', tab: ['responder'], side: true },
    preload: true,
  },
  Dashboard: {
    path: 'dashboard',
    load: () => import('../features/dashboard/DashboardScreen'),
    access: ['coordinator'],
    link: { icon: LayoutDashboard, label: 'nav.dashboard', tab: ['coordinator'], side: true },
  },
  DashboardDetail: {
    path: 'dashboard/detail',
    load: () => import('../features/dashboard/DashboardDetailScreen'),
    access: ['coordinator'],
  },
  TakeCall: {
    path: 'take-a-call',
    load: () => import('../features/calls/TakeCallScreen'),
    access: ['coordinator'],
    link: { icon: Phone, label: 'nav.takeCall', side: true },
    preload: true,
  },
  NeedsLocation: {
    path: 'needs-location',
    load: () => import('../features/intake/NeedsLocationScreen'),
    access: ['coordinator'],
    link: { icon: MapPinned, label: 'intake.title', side: true },
  },
  Supplies: {
    path: 'supplies',
    load: () => import('../features/supplies/SuppliesScreen'),
    access: SUPPLIERS,
    link: { icon: Package, label: 'nav.supplies', tab: ['company', 'aid'], side: true },
  },
  History: {
    path: 'history',
    load: () => import('../features/history/HistoryScreen'),
    access: ['researcher'],
    link: { icon: ChartColumn, label: 'nav.history', tab: ['researcher'], side: true },
  },
  Admin: {
    path: 'admin',
    load: () => import('../features/admin/AdminScreen'),
    access: ['admin'],
    link: { icon: Shield, label: 'nav.admin', side: true },
  },
  Places: {
    path: 'places',
    load: () => import('../features/places/PlacesScreen'),
    link: { icon: Building2, label: 'nav.places', tab: ['citizen'], side: true },
    preload: true,
  },
  MyPosts: {
    path: 'my-posts',
    load: () => import('../features/posts/MyPostsScreen'),
    access: 'signed_in',
    link: { icon: FileText, label: 'nav.myPosts', side: true },
    preload: true,
  },
  Alerts: {
    path: 'alerts',
    load: () => import('../features/alerts/AlertsScreen'),
    link: { icon: Megaphone, label: 'alerts.title', side: true },
    preload: true,
  },
  Alert: {
    path: 'alerts/:id',
    load: () => import('../features/alerts/AlertScreen'),
    preload: true,
  },
  Family: {
    path: 'family',
    load: () => import('../features/family/FamilyScreen'),
    access: 'signed_in',
    link: { icon: Users, label: 'family.title', side: true },
  },
  Reports: {
    path: 'reports',
    load: () => import('../features/moderation/ReportsScreen'),
    access: MODERATORS,
    link: { icon: Flag, label: 'reports.title', side: true },
  },
  Events: {
    path: 'events',
    load: () => import('../features/disasters/DisastersScreen'),
    link: { icon: Calendar, label: 'nav.events', side: true },
  },
  Inbox: {
    path: 'inbox',
    load: () => import('../features/inbox/InboxScreen'),
    access: 'signed_in',
    link: { icon: Inbox, label: 'nav.inbox', tab: 'everyone', side: true },
  },
  Menu: {
    path: 'menu',
    load: () => import('../features/menu/MenuScreen'),
    link: { icon: Menu, label: 'nav.menu', tab: 'everyone', side: true },
    preload: true,
  },
  Outbox: {
    path: 'outbox',
    load: () => import('../features/outbox/OutboxScreen'),
    link: { icon: CloudUpload, label: 'nav.outbox' },
    preload: true,
  },
  PostStatus: {
    path: 'statuses/new',
    load: () => import('../features/statuses/PostStatusScreen'),
    access: 'signed_in',
    preload: true,
  },
  Status: { path: 'statuses/:id', load: () => import('../features/statuses/StatusScreen') },
  NewRequest: {
    path: 'requests/new',
    load: () => import('../features/requests/NewRequestScreen'),
    preload: true,
  },
  Request: {
    path: 'requests/:id',
    load: () => import('../features/requests/RequestScreen'),
    preload: true,
  },
  EditRequest: {
    path: 'requests/:id/edit',
    load: () => import('../features/requests/EditRequestScreen'),
    preload: true,
  },
  Messages: {
    path: 'requests/:id/messages',
    load: () => import('../features/messages/MessagesScreen'),
    access: 'signed_in',
    preload: true,
  },
  Responder: {
    path: 'responders/:id',
    load: () => import('../features/responders/ResponderScreen'),
  },
  LogShipment: {
    path: 'shipments/new',
    load: () => import('../features/supplies/LogShipmentScreen'),
    access: SUPPLIERS,
  },
  NewPlace: {
    path: 'places/new',
    load: () => import('../features/places/PlaceFormScreen'),
    access: PLACE_KEEPERS,
  },
  Place: {
    path: 'places/:id',
    load: () => import('../features/places/PlaceScreen'),
    preload: true,
  },
  EditPlace: {
    path: 'places/:id/edit',
    load: () => import('../features/places/PlaceFormScreen'),
    access: PLACE_KEEPERS,
  },
  NewEvent: {
    path: 'events/new',
    load: () => import('../features/disasters/NewDisasterScreen'),
    access: ['coordinator', 'admin'],
  },
  Import: {
    path: 'import',
    load: () => import('../features/imports/ImportScreen'),
    access: ['coordinator', 'admin'],
    link: { icon: FileSpreadsheet, label: 'imports.title' },
  },
  StreetMap: {
    path: 'street-map',
    load: () => import('../features/tiles/StreetMapScreen'),
    access: ['admin'],
    link: { icon: Route, label: 'tiles.title' },
  },
  SharedStatus: {
    path: 'family/status',
    load: () => import('../features/family/SharedStatusScreen'),
  },
  Report: {
    path: 'report/:type/:id',
    load: () => import('../features/moderation/ReportScreen'),
    access: 'signed_in',
  },
  Blocked: {
    path: 'blocked',
    load: () => import('../features/moderation/BlockedScreen'),
    access: 'signed_in',
  },
  Feedback: { path: 'feedback', load: () => import('../features/menu/FeedbackScreen') },

  Welcome: {
    path: 'welcome',
    load: () => import('../features/accounts/WelcomeScreen'),
    entrance: true,
  },
  SignIn: {
    path: 'sign-in',
    load: () => import('../features/accounts/SignInScreen'),
    entrance: true,
    preload: true,
  },
  SignUp: {
    path: 'sign-up',
    load: () => import('../features/accounts/SignUpScreen'),
    entrance: true,
    preload: true,
  },
  Recover: {
    path: 'recover',
    load: () => import('../features/accounts/RecoverScreen'),
    entrance: true,
  },
  LocationPermission: {
    path: 'location-permission',
    load: () => import('../features/accounts/LocationPermissionScreen'),
    entrance: true,
  },
  ChooseServer: { path: 'server', load: () => import('../features/accounts/ChooseServerScreen') },
  FirstAdministrator: {
    path: 'setup',
    load: () => import('../features/accounts/FirstAdministratorScreen'),
  },
  Profile: {
    path: 'profile',
    load: () => import('../features/accounts/ProfileScreen'),
    access: 'signed_in',
  },
  DeleteAccount: {
    path: 'delete-account',
    load: () => import('../features/accounts/DeleteAccountScreen'),
    access: 'signed_in',
  },
  NotFound: { path: '*', load: () => import('./NotFoundScreen') },
};
