import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';
import { useText } from '@/locales/use-text';

import { AGE_TONES, type DueAge } from './due-age';

interface AgeFilterProps {
  ages: Schemas['AgeDue'][];
  value: DueAge | undefined;
  onChange: (age: DueAge | undefined) => void;
}

/** The amount of each age. Pressing one filters the list by it; pressing it again clears the filter. */
export function AgeFilter({ ages, value, onChange }: AgeFilterProps): ReactElement {
  const text = useText().dues;
  const format = useFormat();

  return (
    <View role="radiogroup" aria-label={text.age} className="flex-row flex-wrap gap-2.5">
      {ages.map(({ age, amount, trip_count }) => (
        <Pressable
          key={age}
          role="radio"
          aria-checked={age === value}
          onPress={() => onChange(age === value ? undefined : age)}
          className={mergeClasses(
            'min-w-[45%] grow rounded-2xl border px-3 py-2.5 active:opacity-70',
            age === value ? 'border-primary bg-primary-tint' : 'border-border bg-surface',
          )}
        >
          <Text variant="caption">{text.ages[age]}</Text>
          <Text variant="rowTitle" color={trip_count > 0 ? AGE_TONES[age] : 'muted'}>
            {format.shortMoney(amount)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
