import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './text';

interface TabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The underlined tabs directly below the header band. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row border-b border-border bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 items-center justify-center px-1 active:opacity-60"
          >
            <Text color={isSelected ? 'foreground' : 'muted'} maxFontSizeMultiplier={1.4} className="font-semibold">
              {option.label}
            </Text>
            {isSelected && <View className="absolute inset-x-0 -bottom-px h-[3px] bg-accent" />}
          </Pressable>
        );
      })}
    </View>
  );
}
