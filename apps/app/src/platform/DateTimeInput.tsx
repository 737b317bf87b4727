import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, View } from 'react-native';

import type { DateTimeInputProps } from './dateTimeInputProps';

/** Android has one dialog for the date and another for the time. */
function askAndroid({ mode, value, onChange }: DateTimeInputProps) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: value ?? new Date(),
    onValueChange(_event, day) {
      if (mode === 'date') return onChange(day);
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_timeEvent, moment) => onChange(moment),
      });
    },
  });
}

/** The system's own date and time picker. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { label, text, mode, value, onChange, scheme, color } = props;
  if (Platform.OS === 'ios' && value) {
    return (
      <View style={{ flex: 1, alignItems: 'flex-start' }}>
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          value={value}
          themeVariant={scheme}
          onValueChange={(_event, moment) => onChange(moment)}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() => (Platform.OS === 'android' ? askAndroid(props) : onChange(new Date()))}
      style={{ flex: 1, alignSelf: 'stretch', justifyContent: 'center' }}
    >
      <Text style={{ color, fontSize: 16 }}>{text}</Text>
    </Pressable>
  );
}
