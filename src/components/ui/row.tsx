import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/use-colors';

import { Icon, IconTile, type IconName } from './icon';
import { Text } from './text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be a control when the row is pressable. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, subtitle, icon, tone, leading, trailing, children, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      {/* A trailing value that would leave the title too little width moves below it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View className="grow basis-24">
          <Text variant="rowTitle">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children}
        </View>
        {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
