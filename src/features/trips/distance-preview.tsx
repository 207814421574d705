import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface DistancePreviewProps {
  label: string;
  /** Null until the typed reading gives a distance. */
  distanceKm: number | null;
}

/** The distance that a typed reading results in, so that a wrong digit shows before it is saved. */
export function DistancePreview({ label, distanceKm }: DistancePreviewProps): ReactElement {
  const format = useFormat();
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-xl bg-primary-tint px-3.5 py-2.5"
    >
      <Icon name="route" color="primary" />
      <Text className="flex-1">{label}</Text>
      <Text variant="heading">{distanceKm === null ? '–' : format.distance(distanceKm)}</Text>
    </View>
  );
}
