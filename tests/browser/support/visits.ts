import type { Role } from '@relief/domain/accounts/roles';

export interface Visit {
  /** Its name in `screenTable`. */
  screen: string;
  /** `{name}` stands for the id of one of the demo's records: see `recordIds`. */
  path: string;
  /** A button or tab to press on arrival. */
  press?: string | RegExp;
  /** A wide window shows more than the same column, so it is checked too. */
  wide?: boolean;
}

const adminTabs = ['setup', 'pending', 'all', 'alerts', 'feedback', 'audit'];
const suppliesTabs = ['areas', 'requests', 'shipments', 'stores'];

/** A browser has one server, the one that the page came from. */
export const PHONE_ONLY = ['ChooseServer'];

/** Every screen, tab and main dialog, under the role that sees most of it. */
export const VISITS: Partial<Record<Role | 'viewer', Visit[]>> = {
  viewer: [
    { screen: 'Welcome', path: '/welcome', wide: true },
    { screen: 'SignIn', path: '/sign-in' },
    { screen: 'SignUp', path: '/sign-up', press: 'Create account' },
    { screen: 'Recover', path: '/recover' },
    { screen: 'LocationPermission', path: '/location-permission' },
    { screen: 'SharedStatus', path: '/family/status#{secret}' },
    { screen: 'FirstAdministrator', path: '/setup' },
    { screen: 'NotFound', path: '/nowhere' },
  ],
  citizen: [
    { screen: 'Map', path: '/map', wide: true },
    { screen: 'Map', path: '/map', press: 'Legend' },
    { screen: 'List', path: '/list' },
    { screen: 'List', path: '/list', press: /^Category/ },
    { screen: 'Places', path: '/places', wide: true },
    { screen: 'Place', path: '/places/{place}' },
    { screen: 'PostStatus', path: '/statuses/new' },
    { screen: 'Status', path: '/statuses/{status}' },
    { screen: 'NewRequest', path: '/requests/new' },
    { screen: 'Request', path: '/requests/{request}', wide: true },
    { screen: 'Request', path: '/requests/{longRequest}' },
    { screen: 'Request', path: '/requests/{request}', press: 'Cancel request' },
    { screen: 'EditRequest', path: '/requests/{request}/edit' },
    { screen: 'Messages', path: '/requests/{request}/messages' },
    { screen: 'Responder', path: '/responders/{responder}' },
    { screen: 'Alerts', path: '/alerts' },
    { screen: 'Alert', path: '/alerts/{alert}' },
    { screen: 'Family', path: '/family' },
    { screen: 'Blocked', path: '/blocked' },
    { screen: 'MyPosts', path: '/my-posts' },
    { screen: 'Inbox', path: '/inbox' },
    { screen: 'Outbox', path: '/outbox' },
    { screen: 'Menu', path: '/menu', wide: true },
    { screen: 'Profile', path: '/profile' },
    { screen: 'Profile', path: '/profile', press: /^Change password/ },
    { screen: 'Feedback', path: '/feedback' },
    { screen: 'DeleteAccount', path: '/delete-account' },
  ],
  responder: [
    { screen: 'Respond', path: '/respond', wide: true },
    { screen: 'Report', path: '/report/request/{request}' },
  ],
  coordinator: [
    { screen: 'Dashboard', path: '/dashboard', wide: true },
    { screen: 'Dashboard', path: '/dashboard', press: /^Follow up/ },
    { screen: 'Dashboard', path: '/dashboard', press: /^Duplicates/ },
    { screen: 'Dashboard', path: '/dashboard?request={longRequest}', wide: true },
    { screen: 'DashboardDetail', path: '/dashboard/detail?request={request}' },
    { screen: 'TakeCall', path: '/take-a-call', wide: true },
    { screen: 'NeedsLocation', path: '/needs-location', wide: true },
    { screen: 'Reports', path: '/reports' },
    { screen: 'Import', path: '/import' },
    { screen: 'Events', path: '/events' },
    { screen: 'NewEvent', path: '/events/new' },
  ],
  company: [
    ...suppliesTabs.map((tab) => ({
      screen: 'Supplies',
      path: `/supplies?tab=${tab}`,
      wide: tab === 'areas',
    })),
    { screen: 'LogShipment', path: '/shipments/new' },
  ],
  aid: [
    { screen: 'NewPlace', path: '/places/new' },
    { screen: 'EditPlace', path: '/places/{place}/edit' },
  ],
  researcher: [{ screen: 'History', path: '/history', wide: true }],
  admin: [
    ...adminTabs.map((tab) => ({ screen: 'Admin', path: `/admin?tab=${tab}` })),
    { screen: 'StreetMap', path: '/street-map' },
  ],
};
