import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function EarningsScreen(): ReactElement {
  return <Screen title="Earnings" />;
}
