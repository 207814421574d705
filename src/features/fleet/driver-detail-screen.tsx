import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function DriverDetailScreen(): ReactElement {
  return <Screen title="DriverDetail" />;
}
