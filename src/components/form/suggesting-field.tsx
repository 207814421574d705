import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui/chip-row';
import { Chip } from '@/components/ui/chips';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import type { FormFieldProps } from './use-form-field';

const MAX_SUGGESTION_COUNT = 8;

function findSuggestions(suggestions: readonly string[], input: string): string[] {
  if (suggestions.includes(input)) return [];
  const query = input.trim().toLowerCase();
  return suggestions.filter((suggestion) => suggestion.toLowerCase().includes(query)).slice(0, MAX_SUGGESTION_COUNT);
}

/** A free-text field that offers the earlier values which match what is typed. */
export function SuggestingField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions = [],
  ...fieldProps
}: FormFieldProps<Values, Output> & TextFieldProps & { suggestions?: readonly string[] }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const matches = findSuggestions(suggestions, value);

  return (
    <View className="gap-1">
      <TextField
        ref={ref}
        kind="name"
        value={value}
        error={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        {...fieldProps}
      />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
