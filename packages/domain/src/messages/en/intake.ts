export const intake = {
  'error.already_handled': 'Another coordinator has already dealt with this entry.',
  'error.unread_text': 'Another text has come from this number. Read it, then try again.',

  'intake.unnamed': 'Name not given',
  'intake.description.call_log': '{{category}}. Reported by phone; the responder gets the details.',
  'intake.description.text_message':
    '{{category}}. Reported by text message; the responder gets the details.',

  'intake.title': 'Needs a location',
  'intake.waiting_one': '{{count}} request is not on the map yet',
  'intake.waiting_other': '{{count}} requests are not on the map yet',
  'intake.empty': 'Nobody is waiting for a location',
  'intake.emptyHint':
    'Calls and messages with no exact place wait here until a coordinator puts them on the map.',
  'intake.importCalls': 'Import a call log',
  'intake.choose': 'Choose an entry',
  'intake.chooseHint': 'Find out where the person is, then put their request on the map.',
  'intake.source.call_log': 'Call log',
  'intake.source.text_message': 'Text message',
  'intake.caller': 'Who asked',
  'intake.call': 'Call {{phone}}',
  'intake.noText': 'They left no details.',
  'intake.category': 'What they need',
  'intake.urgency': 'How urgent',
  'intake.headcount': 'How many people',
  'intake.details': 'Details for the responder',
  'intake.detailsHint': 'Only the responder and coordinators can read this.',
  'intake.locationMissing': 'Find the address, or place and confirm the pin.',
  'intake.place': 'Put on the map',
  'intake.placed': 'Request {{reference}} is on the map',
  'intake.dismiss': 'Dismiss',
  'intake.dismissQuestion': 'Dismiss this entry?',
  'intake.dismissWarning':
    'No request is made, and the name, number and text are erased. This cannot be undone.',
  'intake.dismissed': 'Entry dismissed',
} as const;
