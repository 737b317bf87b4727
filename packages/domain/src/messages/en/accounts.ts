export const accounts = {
  'welcome.about': 'Ask for help, say that you are safe, or see where help is needed.',
  'welcome.viewer': 'Continue as viewer',
  'welcome.server': 'Server: {{server}}',

  'accounts.signIn': 'Sign in',
  'accounts.signUp': 'Create account',
  'accounts.signOut': 'Sign out',
  'accounts.name': 'Name',
  'accounts.nameHint': 'You sign in with this. Others see only its first word.',
  'accounts.useName': 'Use "{{name}}"',
  'accounts.password': 'Password',
  'accounts.currentPassword': 'Current password',
  'accounts.newPassword': 'New password',
  'accounts.passwordHint': 'At least {{limit}} characters.',
  'accounts.showPassword': 'Show password',
  'accounts.hidePassword': 'Hide password',
  'accounts.phone': 'Phone number (optional)',
  'accounts.phoneHint': 'Only the responder who claims one of your requests can see this.',
  'accounts.userType': 'User type',
  'accounts.about.citizen': 'Post your status and ask for help.',
  'accounts.about.responder': 'Volunteer: claim requests near you. You can ask for help too.',
  'accounts.about.coordinator': 'Government or emergency staff: assign requests to responders.',
  'accounts.about.company': 'See what is needed near your stores, and restock them.',
  'accounts.about.aid': 'See needs by area, and log shipments.',
  'accounts.about.researcher': 'Study past events and export anonymous records.',
  'accounts.administrator': 'Administrator',
  'accounts.needsApproval':
    'An administrator has to approve this user type. Until then it works as a citizen account.',
  'accounts.pending': '{{userType}}: pending approval',
  'accounts.shared': 'This is a shared device',
  'accounts.sharedHint': 'Signs you out when the app or browser closes.',
  'accounts.unavailable': 'Sign-in unavailable, try again',
  'accounts.expired': 'Sign in again to continue. Anything waiting to be sent is kept.',
  'accounts.askWithoutAccount': 'Write a request to send later',
  'accounts.demoRoles': 'Try the demo as',
  'accounts.signOutQuestion': 'Sign out now?',
  'accounts.signOutAnyway': 'Sign out anyway',
  'accounts.unsent_one': '{{count}} item has not been sent yet.',
  'accounts.unsent_other': '{{count}} items have not been sent yet.',
  'accounts.unsentStays':
    'What is unsent stays on this device, hidden from others. Nobody will see it until you sign in here again.',

  'permission.title': 'Your location',
  'permission.why': 'Help finds you faster with your location',
  'permission.private':
    'The public map shows it only to about 100\u00a0m. The exact place of a request goes to your responder and to coordinators.',
  'permission.when':
    'It is read when you post or look at what is near. Responders share theirs only while on duty.',
  'permission.without': 'Without it, you type an address or place a pin for each post.',
  'permission.allow': 'Use my location',
  'permission.skip': 'Not now',
  'permission.refused':
    'Location is off for Relief Map, so posts will ask for an address. You can change this in the settings of your device or browser.',
  'permission.continue': 'Continue',

  'profile.title': 'Profile',
  'profile.signInName': 'You sign in as {{name}}',
  'profile.displayName': 'Display name',
  'profile.displayNameHint': 'Everyone can see this on your posts.',
  'profile.userTypeHint': 'Responders can claim requests. Both can ask for help.',
  'profile.saved': 'Profile saved',
  'profile.security': 'Signing in',
  'profile.changePassword': 'Change password',
  'profile.changePasswordAbout':
    'Your other devices will be signed out, and any recovery code will stop working.',
  'profile.passwordChanged': 'Password changed',

  'recovery.forgot': 'Forgot your password?',
  'recovery.title': 'Set a new password',
  'recovery.about':
    'Enter the recovery code that you made in Profile. If you have none, an administrator of this server can give you one.',
  'recovery.code': 'Recovery code',
  'recovery.submit': 'Set password and sign in',
  'recovery.done': 'Password changed. Make a new recovery code in Profile.',
  'recovery.hasOne': 'You have one',
  'recovery.hasNone': 'Make one, in case you forget your password',
  'recovery.makeAbout':
    'A recovery code lets you set a new password if you forget yours. A new code replaces any earlier one.',
  'recovery.make': 'Make a code',
  'recovery.keep': 'Write this down and keep it safe. It works once, and is not shown again.',
  'recovery.written': 'I have written it down',

  'deletion.title': 'Delete account',
  'deletion.heading': 'This cannot be undone',
  'deletion.requests':
    'Your own requests that are still waiting are cancelled. Nobody will come for them.',
  'deletion.claims': 'Requests that you claimed go back to open.',
  'deletion.calls':
    'Requests that you took for other people stay on the map and pass to other coordinators.',
  'deletion.erased':
    'Your name, phone number, addresses, messages and all that you wrote are erased.',
  'deletion.posts': 'Your posts remain, by "Former user", placed only to about 1 km.',
  'deletion.unsent_one': '{{count}} item that is waiting will never be sent.',
  'deletion.unsent_other': '{{count}} items that are waiting will never be sent.',
  'deletion.password': 'Your password, to confirm',
  'deletion.submit': 'Delete my account',
  'deletion.done': 'Your account is deleted',

  'server.title': 'Choose server',
  'server.about':
    'This app uses {{server}}. A shelter or a relief agency may give you the address of its own server.',
  'server.offered':
    'A link asks to change your server. Go on only if you trust who gave it to you.',
  'server.address': 'Server address',
  'server.invalid': 'Enter an address such as relief.example.org or 192.168.1.20:8080.',
  'server.default': 'Fill in the original address',
  'server.use': 'Use this server',
  'server.question': 'Switch to {{server}}?',
  'server.consequences':
    'You will be signed out. Each server has its own accounts and its own map, and unsent items wait for the server that they were written for.',
  'server.unencrypted': 'This address is not encrypted. Use a password that you use nowhere else.',
  'server.confirm': 'Switch server',

  'setup.title': 'Set up this server',
  'setup.heading': 'Become the first administrator',
  'setup.about':
    'Administrators approve coordinators, companies and aid organizations, create events and read feedback. This link works once.',
  'setup.needsAccount': 'First create your own account. You will come back here afterwards.',
  'setup.as': 'You are signed in as {{name}}.',
  'setup.accept': 'Make me the administrator',
  'setup.noCode': 'This link is incomplete. Open the whole link that the server printed.',
  'setup.done': 'You are the administrator',
} as const;
