import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function DashboardScreen(): ReactElement {
  return <Screen title="Dashboard" />;
}
