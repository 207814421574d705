import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';

import { TAB_ICONS, type TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const text = useText();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent-text' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={text.common.tabs[name]}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <Text
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="text-[11px] font-semibold leading-4"
            >
              {text.common.tabs[name]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
