export const followUps = {
  'followUps.kind.stalled': 'No progress',
  'followUps.kind.not_arrived': 'Nobody came',
  'followUps.kind.distress': 'No request',
  'followUps.kind.expired': 'Expired',
  'followUps.kind.unconfirmed': 'Not confirmed',
  'followUps.why.stalled':
    'A life-threatening request has had no progress for {{age}}. Message the responder, or release the claim and assign someone else.',
  'followUps.why.not_arrived':
    'The person who asked said that help did not arrive, so the request was posted again.',
  'followUps.why.distress': 'Nobody can claim a status, and this person has not asked for help.',
  'followUps.why.expired':
    'This urgent request expired with no update. The person may be unable to answer.',
  'followUps.why.unconfirmed':
    'A responder who is not verified, or has since left, marked this fulfilled. The person who asked has not confirmed it.',
  'followUps.repost': 'Post it again for them',
  'followUps.openRequest': 'Open a request for them',
  'followUps.openRequestHint':
    'The request is placed where the status is. It belongs to this person, who is told and can cancel it.',
  'followUps.description': 'Opened by a coordinator from the status “{{preset}}”.',
  'followUps.clear': 'Clear from follow-up',
  'followUps.snooze': 'Remind me in {{minutes}} min',
  'followUps.clearTitle': 'Clear this follow-up?',
  'followUps.clearMessage': 'It leaves the queue for every coordinator, and your name is logged.',
  'followUps.empty': 'Nobody to follow up',
  'followUps.emptyHint':
    'Urgent requests that expire or stall, and people in distress with no request, appear here.',
  'followUps.expiringCalls': 'Calls about to expire: {{number}}',
  'followUps.renewCalls': 'All still needed',
  'followUps.renewTitle': 'Keep these calls on the map?',
  'followUps.renewMessage':
    'Every call that a coordinator took and that expires within a day stays open for 3 more days. Your name is added to the history of each.',
  'followUps.renewing': 'Renewing the calls…',
  'followUps.renewed': 'Calls kept on the map: {{number}}',
} as const;
