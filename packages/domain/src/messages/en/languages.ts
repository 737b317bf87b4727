export const languages = {
  'language.title': 'Language',
  'language.current': 'Language: {{name}}',
  'language.device': 'Same as this device',
  'language.machine': 'Machine-translated',
  'language.notLoaded':
    'That language could not be loaded. Find a connection, then reload the app.',
  'language.restart':
    'Close the app fully and open it again to change the direction of the screen.',
};
