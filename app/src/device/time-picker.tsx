import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { Button } from '../ui/button';

/** Times are `HH:MM`. */
export interface TimePickerProps {
  label: string;
  time: string;
  onChange(time: string): void;
}

export function NativeTimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const format = useFormat();
  const picker = {
    mode: 'time' as const,
    // After a change of zone, Hermes and the native picker can disagree on local time until a restart.
    timeZoneName: 'UTC',
    value: new Date(`2027-01-15T${time}:00Z`),
    onValueChange: (_event: unknown, chosen: Date) => onChange(chosen.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios') return <DateTimePicker {...picker} accessibilityLabel={label} />;
  return (
    <Button
      kind="secondary"
      label={format.time(time)}
      spokenLabel={`${label}, ${format.time(time)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
