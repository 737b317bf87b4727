export const menu = {
  'menu.account': 'Account',
  'menu.profileOf': 'Profile of {{name}}',
  'menu.viewer': 'You are viewing the public map. To post or to help, you need an account.',

  'feedback.title': 'Send idea / Contact',
  'feedback.notForHelp':
    'This goes to the people who run this server, and may not be read soon. To get help, post a request.',
  'feedback.kind': 'What is it?',
  'feedback.kind.idea': 'An idea',
  'feedback.kind.contact': 'A question or problem',
  'feedback.body': 'Your message',
  'feedback.bodyHint': 'If you want an answer, say how to reach you.',
  'feedback.send': 'Send',
  'feedback.sent': 'Sent. Thank you.',
} as const;
