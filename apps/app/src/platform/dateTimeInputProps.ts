export interface DateTimeInputProps {
  label: string;
  /** The value in words, for pickers that do not show it themselves. */
  text: string;
  mode: 'date' | 'datetime';
  value: Date | null;
  onChange: (value: Date | null) => void;
  scheme: 'light' | 'dark';
  color: string;
}
