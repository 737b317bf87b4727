import { MINUTE } from '@relief/domain/limits';

import type { DateTimeInputProps } from './dateTimeInputProps';

/** "2027-03-02T01:00" on the device's own clock, which is what the input speaks. */
function toLocalText(moment: Date): string {
  const shifted = new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE);
  return shifted.toISOString().slice(0, 16);
}

/** The browser's own date and time picker. */
export function DateTimeInput({ label, mode, value, onChange, scheme, color }: DateTimeInputProps) {
  const dateOnly = mode === 'date';

  function read(text: string) {
    // With a time and no offset, a date is parsed as local. A bare date would be parsed as UTC.
    onChange(text ? new Date(dateOnly ? `${text}T00:00` : text) : null);
  }

  return (
    <input
      aria-label={label}
      type={dateOnly ? 'date' : 'datetime-local'}
      max={dateOnly ? '9999-12-31' : '9999-12-31T23:59'}
      value={value ? toLocalText(value).slice(0, dateOnly ? 10 : 16) : ''}
      onChange={(event) => read(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        border: 0,
        background: 'none',
        color,
        colorScheme: scheme,
        font: '1rem system-ui, sans-serif',
        // The field's box draws the focus ring.
        outline: 'none',
      }}
    />
  );
}
