export const intake = {
  'error.already_handled': 'Another coordinator has already dealt with this entry.',

  'intake.unnamed': 'Name not given',
  'intake.description.call_log': '{{category}}. Reported by phone; the responder gets the details.',
  'intake.description.text_message':
    '{{category}}. Reported by text message; the responder gets the details.',
} as const;
