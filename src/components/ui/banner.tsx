import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { useColors, type Tone } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row items-center gap-3 rounded-2xl px-3.5 py-2.5"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <Icon name={icon} color={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={mergeClasses('grow', message ? 'basis-40' : 'basis-28')}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-my-1 min-h-11 min-w-11 max-w-full items-end justify-center active:opacity-60"
          >
            <Text variant="label" color={tone} className="text-right font-bold underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
