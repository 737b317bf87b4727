export const inbox = {
  'inbox.new': 'New',
  'inbox.reference': 'Request {{reference}}',
  'inbox.emptyTitle': 'Nothing yet',
  'inbox.emptyMessage': 'Claims, messages and assignments will be listed here.',
  'inbox.alertsNeedApp':
    'Alerts arrive only while Relief Map is running. Keep it open when you are waiting for news.',
  'inbox.alertsBlocked':
    'This device does not allow alerts from Relief Map. News still shows here while the app is running.',
  'inbox.turnOn': 'Turn on alerts',

  'inbox.kind.nearby': 'New request near you',
  'inbox.kind.assignment_new': 'You have a new assignment',
  'inbox.kind.assignment_accepted': 'The responder accepted your assignment',
  'inbox.kind.assignment_declined': 'The responder declined your assignment',
  'inbox.kind.assignment_expired': 'An assignment was not answered in time',
  'inbox.kind.assignment_withdrawn': 'An assignment was withdrawn',
  'inbox.kind.request_opened_for_you':
    'A coordinator opened a request for you. Cancel it if you no longer need help.',
  'inbox.kind.request_claimed': 'A responder claimed your request',
  'inbox.kind.request_en_route': 'Your responder is on the way',
  'inbox.kind.request_fulfilled': 'Your request was marked fulfilled. Did help come?',
  'inbox.kind.request_released': 'Your request is open again. Nobody is coming yet.',
  'inbox.kind.request_cancelled': 'A request was cancelled',
  'inbox.kind.request_expiring': 'Your request expires in a day. Still needed?',
  'inbox.kind.request_expired': 'Your request expired. Repost it if you still need help.',
  'inbox.kind.request_sent_to_you': 'Someone sent you their request',
  'inbox.kind.claim_ended': 'Your claim has ended',
  'inbox.kind.message': 'New message',
  'inbox.kind.offer_received': 'Someone offered to help',
  'inbox.kind.offer_admitted': 'Your offer was accepted. You can now send messages.',
  'inbox.kind.approval_needed': 'A new account is waiting for your approval',
  'inbox.kind.report_received': 'Someone reported a post or a person',
  'inbox.kind.account_approved': 'Your account is approved',
  'inbox.kind.calls_expiring': 'Calls taken for other people expire within a day. Still needed?',
  'inbox.kind.calls_expired':
    'Calls taken for other people have expired. Urgent ones are under Follow up.',
} as const;
