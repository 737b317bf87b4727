import Calendar from 'lucide-react-native/icons/calendar';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Inbox from 'lucide-react-native/icons/inbox';
import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';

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
  NewEvent: {
    path: 'events/new',
    load: () => import('../features/disasters/NewDisasterScreen'),
    access: ['coordinator', 'admin'],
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
  },
  SignUp: {
    path: 'sign-up',
    load: () => import('../features/accounts/SignUpScreen'),
    entrance: true,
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
