import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/device/context';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

/** Shows the month of `date` on the header band, and opens the calendar. */
export function DatePickerButton({ date, onSelect }: { date: string; onSelect: (date: string) => void }): ReactElement {
  const { schedule } = useText();
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const month = useFormat().datePattern(date, 'MMM YYYY');

  return (
    <>
      <Pressable
        role="button"
        aria-label={schedule.chooseDateFrom(month)}
        onPress={() => setIsOpen(true)}
        className="h-11 flex-row items-center rounded-full bg-white/15 pl-3.5 pr-1.5 active:opacity-60"
      >
        <Text variant="label" color="on-header" maxFontSizeMultiplier={1.2}>
          {month}
        </Text>
        <Icon name="arrow-drop-down" color="on-header" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={schedule.chooseDate}
          value={date}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedDate) => {
            setIsOpen(false);
            onSelect(pickedDate);
          }}
        />
      )}
    </>
  );
}
