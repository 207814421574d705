import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function DriverCashScreen(): ReactElement {
  return <Screen title="DriverCash" />;
}
