/** Replies are sent as text messages: keep each one short, and never suggest that help is coming. */
export const textMessages = {
  'textMessages.firstReply':
    'Relief Map ref {{reference}}. Nobody may read this in time. {{notice}} Reply with address and town.',
  'textMessages.laterReply':
    'Added to Relief Map ref {{reference}}. Nobody may read this in time. {{notice}}',
  'textMessages.callNumber': 'Not monitored by emergency services; call {{number}}.',
  'textMessages.callLocal': 'Not monitored by emergency services; call them if in danger.',
  'textMessages.noWords': '(A picture, or an empty text.)',
  'textMessages.count_one': '{{count}} text',
  'textMessages.count_other': '{{count}} texts',
  'textMessages.liveRequest': 'This number already has request {{reference}}',
  'error.bad_signature': 'The signature is missing, wrong or out of date.',
} as const;
