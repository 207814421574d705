import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';

export function VehicleFormScreen(): ReactElement {
  return <Screen title="VehicleForm" />;
}
