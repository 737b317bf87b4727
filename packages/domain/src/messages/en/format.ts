/** Units and ages. */
export const format = {
  'format.underMinute': '<1 min',
  'format.minutes_one': '{{count}} min',
  'format.minutes_other': '{{count}} min',
  'format.hours_one': '{{count}} h',
  'format.hours_other': '{{count}} h',
  'format.days_one': '{{count}} day',
  'format.days_other': '{{count}} days',
  'format.justNow': 'just now',
  'format.ago': '{{duration}} ago',
  'format.km': '{{distance}} km',
} as const;
