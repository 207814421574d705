import NativePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useStableCallback } from '@/hooks/use-stable-callback';
import { useColorScheme } from '@/theme/use-colors';

import { PickerDialog } from '../picker-dialog';
import type { DateTimePickerProps } from '../types';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The wall-clock value passes through the phone's own time zone in both directions, so that zone has no effect. */
export function DateTimePicker({ mode, value, title, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  // A time is placed on a date without a daylight saving change, and a date at noon.
  const [date, setDate] = useState(() => dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-01T${value}`).toDate());
  const colorScheme = useColorScheme();
  const confirmDate = (selected: Date): void => onConfirm(dayjs(selected).format(FORMATS[mode]));
  // When a callback's identity changes, Android's dialog goes back to `value` and loses the user's selection.
  const handleChange = useStableCallback((_: unknown, selected: Date) =>
    Platform.OS === 'android' ? confirmDate(selected) : setDate(selected),
  );
  const handleDismiss = useStableCallback(onCancel);

  if (Platform.OS === 'android') {
    return <NativePicker mode={mode} value={date} onValueChange={handleChange} onDismiss={handleDismiss} />;
  }
  return (
    <PickerDialog title={title} onConfirm={() => confirmDate(date)} onCancel={onCancel}>
      <NativePicker
        mode={mode}
        themeVariant={colorScheme}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={handleChange}
      />
    </PickerDialog>
  );
}
