export const calls = {
  'calls.save': 'Save and take the next call',
  'calls.shortcut': 'Tab moves on, Space chooses, and Ctrl+Enter saves.',
  'calls.readBack': 'Read this reference back to {{name}}',
  'calls.readBackAloud': 'Saved. The reference is {{reference}}.',
  'calls.notSent': 'Saved on this device, not sent yet. The reference comes once it is sent.',
  'calls.waiting': 'Not sent yet',
  'calls.earlier': 'Earlier calls',
  'calls.none': 'No calls yet',
  'calls.noneHint': 'The reference to read back appears here when you save.',
  'calls.clear': 'Clear the form',
} as const;
