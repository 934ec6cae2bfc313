import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useScheme } from '@/lib/theme/use-theme';

import type { TimeFieldProps } from './time-field-props';

/** A wheel in place on iOS; on Android, the time as a button that opens the system's clock. */
export function TimeField({ label, time, onChange }: TimeFieldProps): ReactElement {
  const scheme = useScheme();
  const picker = {
    // A day on which no clock changes, so that every time can be picked.
    value: dayjs(`2024-01-15T${time}`).toDate(),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayjs(picked).format('HH:mm')),
  };
  if (Platform.OS === 'ios') {
    return (
      <View className="items-center">
        <DateTimePicker {...picker} mode="time" display="spinner" themeVariant={scheme} accessibilityLabel={label} />
      </View>
    );
  }
  return (
    <Touchable
      label={`${label}, ${time}`}
      className="items-center rounded-2xl bg-sunken py-5"
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'time', is24Hour: true })}
    >
      <Text variant="display" className="text-[48px] leading-[56px] tabular-nums">
        {time}
      </Text>
    </Touchable>
  );
}
