import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useDevice } from '@/device/context';
import { useFormat } from '@/hooks/use-format';
import { toInstant, toWallClock } from '@/lib/time-zone';
import { useText } from '@/locales/use-text';

import { Field } from './ui/field';
import { IconButton } from './ui/icon-button';
import { SelectBox } from './ui/select-box';

const DEFAULT_TIME = '09:00';

interface PickerBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** Where the picker opens: YYYY-MM-DD or HH:mm. */
  pickerValue: string;
  valueText?: string;
  placeholder: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

function PickerBox({
  mode,
  label,
  pickerValue,
  valueText,
  placeholder,
  hasError,
  onChange,
}: PickerBoxProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className={mode === 'date' ? 'flex-[6]' : 'flex-[5]'}>
      <SelectBox
        label={label}
        valueText={valueText}
        placeholder={placeholder}
        icon={mode === 'date' ? 'event' : 'schedule'}
        hasError={hasError}
        className={mode === 'time' ? 'gap-0 pl-3 pr-2' : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={pickerValue}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </View>
  );
}

export interface DateFieldProps extends Omit<ComponentProps<typeof Field>, 'children'> {
  value: string | null;
  onChange: (value: string) => void;
}

/** A calendar date (YYYY-MM-DD). With `onClear`, it can be emptied. */
export function DateField({
  value,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps & { onClear?: () => void }): ReactElement {
  const { common } = useText();
  const format = useFormat();
  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center gap-1">
        <PickerBox
          mode="date"
          label={fieldProps.label}
          pickerValue={value ?? format.localDate()}
          valueText={value ? format.fullDate(value) : undefined}
          placeholder={common.selectDate}
          hasError={Boolean(fieldProps.error)}
          onChange={onChange}
        />
        {onClear && value ? (
          <IconButton icon="close" label={common.clearField(fieldProps.label)} onPress={onClear} />
        ) : null}
      </View>
    </Field>
  );
}

/** An RFC 3339 instant, picked as a date and a time in the organization's time zone. */
export function DateTimeField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { common } = useText();
  const format = useFormat();
  const date = format.localDate(value ?? undefined);
  const time = value ? toWallClock(value, format.timeZone).format('HH:mm') : DEFAULT_TIME;
  const hasError = Boolean(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <View className="flex-row gap-2">
        <PickerBox
          mode="date"
          label={common.dateOf(fieldProps.label)}
          pickerValue={date}
          valueText={value ? format.relativeDate(date) : undefined}
          placeholder={common.date}
          hasError={hasError}
          onChange={(pickedDate) => onChange(toInstant(pickedDate, time, format.timeZone))}
        />
        <PickerBox
          mode="time"
          label={common.timeOf(fieldProps.label)}
          pickerValue={time}
          valueText={value ? format.time(value) : undefined}
          placeholder={common.time}
          hasError={hasError}
          onChange={(pickedTime) => onChange(toInstant(date, pickedTime, format.timeZone))}
        />
      </View>
    </Field>
  );
}
