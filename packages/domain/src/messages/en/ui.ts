/** The words of the app's shared controls. */
export const ui = {
  'ui.back': 'Back',
  'ui.goBack': 'Go back',
  'ui.close': 'Close',
  'ui.save': 'Save',
  'ui.showMore': 'Show more',
  'ui.fewer': 'One fewer',
  'ui.more': 'One more',
  'ui.clear': 'Clear: {{label}}',
  'ui.chooseOne': 'Choose one.',
  'ui.chooseDate': 'Choose a date',
  'ui.loading': 'Loading…',
  'ui.savedCopy': 'Last updated {{time}}. It may have changed since.',
  'ui.tryAgain': 'Try again',
  'ui.errorTitle': 'This could not be loaded',
  'ui.offlineTitle': 'No connection',
  'ui.offlineMessage': 'This is not saved on this device. It will load when you are back online.',
} as const;
