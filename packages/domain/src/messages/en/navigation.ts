/** The tab bar, the side bar, and what stands in for a screen that cannot be shown. */
export const navigation = {
  'nav.label': 'Main',
  'nav.map': 'Map',
  'nav.list': 'List',
  'nav.respond': 'Respond',
  'nav.dashboard': 'Dashboard',
  'nav.takeCall': 'Take a call',
  'nav.supplies': 'Supplies',
  'nav.places': 'Places',
  'nav.history': 'History',
  'nav.events': 'Events',
  'nav.admin': 'Administration',
  'nav.inbox': 'Inbox',
  'nav.menu': 'Menu',
  'nav.myPosts': 'My posts',
  'nav.outbox': 'Waiting to send',
  'nav.unread_one': '{{label}}, {{count}} unread',
  'nav.unread_other': '{{label}}, {{count}} unread',
  'nav.demo': 'Demo: every person and request here is made up',

  'gate.signInTitle': 'Sign in to continue',
  'gate.signInMessage': 'This needs an account. The map is open to everyone.',
  'gate.pendingTitle': 'Pending approval',
  'gate.pendingMessage':
    'Your account is pending approval by an administrator. Until then it works as a citizen account, and this screen opens by itself once you are approved.',
  'gate.otherRoleTitle': 'This screen is for another user type',
  'gate.otherRoleMessage': 'You are signed in as: {{userType}}.',
  'gate.toMap': 'Go to the map',
  'gate.notFoundTitle': 'There is nothing at this address',
  'gate.notFoundMessage': 'The link may be mistyped or out of date.',
  'gate.failedMessage':
    'Something went wrong on this screen. Anything waiting to be sent is still on this device.',
  'gate.notFetchedMessage':
    'The connection dropped, or Relief Map was updated. Your drafts and anything waiting to be sent are kept.',
  'gate.offlineMessage':
    'This screen needs a connection the first time. Your drafts and anything waiting to be sent are kept.',
} as const;
