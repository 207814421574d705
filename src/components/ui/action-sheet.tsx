import type { ReactElement } from 'react';

import { RowGroup } from './card';
import type { IconName } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A record's secondary actions. The sheet closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
