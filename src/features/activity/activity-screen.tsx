import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function ActivityScreen(): ReactElement {
  return <Screen title="Activity" />;
}
