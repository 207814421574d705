import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function VehicleDetailScreen(): ReactElement {
  return <Screen title="VehicleDetail" />;
}
