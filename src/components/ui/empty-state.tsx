import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useText } from '@/locales/use-text';
import type { Tone } from '@/theme/use-colors';

import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-6 py-12">
      <IconTile name={icon} tone={tone} size="large" />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 min-w-40 px-6" {...action} />}
    </View>
  );
}

/** The state of a list that has records, none of which match the search or filters. */
export function NoMatchState(): ReactElement {
  return <EmptyState icon="search-off" tone="muted" {...useText().common.noMatch} />;
}
