import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { useText } from '@/locales/use-text';

import { Icon } from './ui/icon';
import { Text } from './ui/text';

export function OfflineBanner(): ReactElement | null {
  const text = useText();
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-1.5 bg-muted-tint px-4 py-1.5">
      <Icon name="cloud-off" size={14} color="muted" />
      <Text variant="caption" className="shrink">
        {text.common.offlineBanner}
      </Text>
    </View>
  );
}
