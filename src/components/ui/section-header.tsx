import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import type { IconName } from './icon';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-7 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="rowTitle" className="shrink">
        {title}
      </Text>
      {action && <Button variant="link" className="-my-2 justify-end" {...action} />}
    </View>
  );
}
